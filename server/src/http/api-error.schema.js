import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';

const apiErrorSchema = z
  .object({
    statusCode: z.int(),
    error: z.string().describe('The HTTP reason phrase.'),
    message: z.string().describe('For status 422, names each invalid field.'),
  })
  .meta({ id: 'ApiError' });

/** Documents an error response of a route. */
export const ApiErrorResponse = (status, description, headers) =>
  ApiResponse({ status, description, headers, standardSchema: apiErrorSchema });

export const ApiDatabaseUnavailableResponse = () =>
  ApiErrorResponse(503, 'The database is unreachable.');
