import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { ApiDatabaseUnavailableResponse } from '../http/api-error.schema.js';
import { HealthService } from './health.service.js';

const healthResponseSchema = z
  .object({ status: z.literal('ok') })
  .meta({ id: 'HealthResponse' });

@Controller('health')
@Dependencies(HealthService)
export class HealthController {
  constructor(healthService) {
    this.healthService = healthService;
  }

  @Get()
  @ApiOkResponse({
    description: 'The server can query the database.',
    standardSchema: healthResponseSchema,
  })
  @ApiDatabaseUnavailableResponse()
  getHealth() {
    return this.healthService.checkHealth();
  }
}
