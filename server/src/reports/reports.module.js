import { Module } from '@nestjs/common';
import { hours, ThrottlerModule } from '@nestjs/throttler';
import { CONFIG } from '../config/config.module.js';
import { ReportsController } from './reports.controller.js';
import { ReportsRepository } from './reports.repository.js';
import { ReportsService } from './reports.service.js';

const createThrottlerOptions = config => ({
  errorMessage: 'Too many reports from this address.',
  throttlers: [
    // Without blockDuration 0, one request over the limit blocks a shared address for a further hour.
    { ttl: hours(1), limit: config.reportRateLimitPerHour, blockDuration: 0 },
  ],
});

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [CONFIG],
      useFactory: createThrottlerOptions,
    }),
  ],
  controllers: [ReportsController],
  providers: [ReportsService, ReportsRepository],
})
export class ReportsModule {}
