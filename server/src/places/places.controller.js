import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Header,
  Query,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  ApiDatabaseUnavailableResponse,
  ApiErrorResponse,
} from '../http/api-error.schema.js';
import { placesQuerySchema, placesResponseSchema } from './places.schema.js';
import { PlacesService } from './places.service.js';

@Controller('places')
@Dependencies(PlacesService)
export class PlacesController {
  constructor(placesService) {
    this.placesService = placesService;
  }

  @Get()
  // Keeps the search text out of the phone's HTTP cache, which the app cannot clear.
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({
    description: 'The matching places, best first. Empty when none matches.',
    standardSchema: placesResponseSchema,
  })
  @ApiErrorResponse(422, '`q` is invalid.')
  @ApiDatabaseUnavailableResponse()
  @Bind(Query({ schema: placesQuerySchema }))
  async getPlaces(query) {
    return { places: await this.placesService.searchPlaces(query.q) };
  }
}
