import { Module } from '@nestjs/common';
import { ConfigModule } from './config/config.module.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { PlacesModule } from './places/places.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { SpotsModule } from './spots/spots.module.js';

// With the connection timeout, both stay below the app's 10 s request timeout.
const STATEMENT_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 5000;
// Releases the row lock of a process that became unreachable during a report.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

@Module({ imports: [HealthModule, SpotsModule, PlacesModule, ReportsModule] })
export class AppModule {
  static forRoot(config) {
    return {
      module: AppModule,
      imports: [
        ConfigModule.forRoot(config),
        DatabaseModule.forRoot({
          connectionString: config.databaseUrl,
          statement_timeout: STATEMENT_TIMEOUT_MS,
          query_timeout: QUERY_TIMEOUT_MS,
          idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
        }),
      ],
    };
  }
}
