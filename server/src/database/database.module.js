import { Module } from '@nestjs/common';
import { DatabaseService } from './database.service.js';

@Module({})
export class DatabaseModule {
  /** @param {import('pg').PoolConfig} poolConfig */
  static forRoot(poolConfig) {
    return {
      module: DatabaseModule,
      global: true,
      providers: [
        {
          provide: DatabaseService,
          useFactory: () => new DatabaseService(poolConfig),
        },
      ],
      exports: [DatabaseService],
    };
  }
}
