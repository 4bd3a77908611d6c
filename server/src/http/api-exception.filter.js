import { STATUS_CODES } from 'node:http';
import { Catch, HttpException, HttpStatus, Logger } from '@nestjs/common';
import { DatabaseUnavailableError } from '../database/database-errors.js';

/** Gives every failure the ApiError shape. It logs no part of the request. */
@Catch()
export class ApiExceptionFilter {
  #logger = new Logger(ApiExceptionFilter.name);

  catch(exception, host) {
    this.sendError(exception, host.switchToHttp().getResponse());
  }

  sendError(exception, reply) {
    const { statusCode, message } = this.#describeException(exception);
    reply
      .status(statusCode)
      .send({ statusCode, error: STATUS_CODES[statusCode], message });
  }

  #describeException(exception) {
    if (exception instanceof DatabaseUnavailableError) {
      this.#logger.error(exception.message);
      return {
        statusCode: HttpStatus.SERVICE_UNAVAILABLE,
        message: 'The database is unavailable.',
      };
    }
    if (exception instanceof HttpException) {
      const messages = [
        exception.getResponse().message ?? exception.message,
      ].flat();
      return describeClientError(exception.getStatus(), messages.join('; '));
    }
    // Fastify's own errors, such as an oversized body, carry their status code.
    if (exception.statusCode < HttpStatus.INTERNAL_SERVER_ERROR) {
      return describeClientError(exception.statusCode, exception.message);
    }
    // The message is omitted because it can quote the request, as PostgreSQL's messages do.
    this.#logger.error(
      [exception.constructor.name, exception.code].join(' ').trim(),
      exception.stack?.replace(`: ${exception.message}`, ''),
    );
    return {
      statusCode: HttpStatus.INTERNAL_SERVER_ERROR,
      message: 'Unexpected server error.',
    };
  }
}

/** The API reports all invalid input as 422, including what Fastify rejects as 400 or 415. */
function describeClientError(statusCode, message) {
  switch (statusCode) {
    case HttpStatus.BAD_REQUEST:
      return { statusCode: HttpStatus.UNPROCESSABLE_ENTITY, message };
    case HttpStatus.UNSUPPORTED_MEDIA_TYPE:
      return {
        statusCode: HttpStatus.UNPROCESSABLE_ENTITY,
        message: 'Content-Type: must be application/json',
      };
    default:
      return { statusCode, message };
  }
}
