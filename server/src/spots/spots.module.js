import { Module } from '@nestjs/common';
import { SpotsController } from './spots.controller.js';
import { SpotsRepository } from './spots.repository.js';
import { SpotsService } from './spots.service.js';

@Module({
  controllers: [SpotsController],
  providers: [SpotsService, SpotsRepository],
})
export class SpotsModule {}
