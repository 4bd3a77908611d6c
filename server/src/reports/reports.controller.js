import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Post,
  UseGuards,
} from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import {
  ApiDatabaseUnavailableResponse,
  ApiErrorResponse,
} from '../http/api-error.schema.js';
import { ReportRateLimitGuard } from './report-rate-limit.guard.js';
import { reportRequestSchema, reportResponseSchema } from './reports.schema.js';
import { ReportsService } from './reports.service.js';

@Controller('reports')
@Dependencies(ReportsService)
export class ReportsController {
  constructor(reportsService) {
    this.reportsService = reportsService;
  }

  @Post()
  @UseGuards(ReportRateLimitGuard)
  @ApiCreatedResponse({
    description: 'The report is stored, by this request or an earlier one.',
    standardSchema: reportResponseSchema,
  })
  @ApiErrorResponse(409, 'The install reported this spot within 24 hours.')
  @ApiErrorResponse(413, 'The body is larger than 8 KiB.')
  @ApiErrorResponse(
    422,
    'The body is invalid, `spotId` is unknown, or `id` belongs to a different report.',
  )
  @ApiErrorResponse(429, "The client's IP address is over the rate limit.", {
    'Retry-After': {
      description: 'Seconds until the next report is accepted.',
      schema: { type: 'integer' },
    },
  })
  @ApiDatabaseUnavailableResponse()
  @Bind(Body({ schema: reportRequestSchema }))
  createReport(report) {
    return this.reportsService.submitReport(report);
  }
}
