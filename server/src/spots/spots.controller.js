import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Query,
  Res,
} from '@nestjs/common';
import { ApiOkResponse, ApiResponse } from '@nestjs/swagger';
import {
  ApiDatabaseUnavailableResponse,
  ApiErrorResponse,
} from '../http/api-error.schema.js';
import { sendCompressedJson } from '../http/compressed-json.js';
import {
  spotsQuerySchema,
  spotsResponseSchema,
  tilesResponseSchema,
} from './spots.schema.js';
import { SpotsService } from './spots.service.js';

@Controller()
@Dependencies(SpotsService)
@ApiResponse({
  status: 304,
  description: 'If-None-Match has the current ETag.',
})
@ApiDatabaseUnavailableResponse()
export class SpotsController {
  constructor(spotsService) {
    this.spotsService = spotsService;
  }

  @Get('spots')
  @ApiOkResponse({
    description: 'Every requested tile, with its active and flagged spots.',
    standardSchema: spotsResponseSchema,
  })
  @ApiErrorResponse(422, '`tiles` is invalid.')
  @Bind(Query({ schema: spotsQuerySchema }), Res())
  async getSpots(query, reply) {
    await sendCompressedJson(
      reply,
      await this.spotsService.getSpotsResponse(query.tiles),
    );
  }

  @Get('tiles')
  @ApiOkResponse({
    description: 'The key of every tile that has an active or flagged spot.',
    standardSchema: tilesResponseSchema,
  })
  @Bind(Res())
  async getTiles(reply) {
    await sendCompressedJson(reply, await this.spotsService.getTilesResponse());
  }
}
