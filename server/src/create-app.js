import { HttpStatus, StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.js';
import { ApiExceptionFilter } from './http/api-exception.filter.js';

const BODY_LIMIT_BYTES = 8 * 1024;
// Fastify's default is no timeout, so an unfinished request body would keep its connection open.
const REQUEST_TIMEOUT_MS = 60_000;

/** Creates the HTTP application, without listening or a logger. Fastify's request log stays off: it records addresses and queries. */
export async function createApp(config) {
  const exceptionFilter = new ApiExceptionFilter();
  const adapter = new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    frameworkErrors: (error, _request, reply) =>
      exceptionFilter.sendError(error, reply),
  });
  // Only Fastify's JSON parser remains, so that a web page cannot submit reports from its visitors' addresses.
  adapter.getInstance().removeContentTypeParser('text/plain');
  const app = await NestFactory.create(AppModule.forRoot(config), adapter, {
    bodyParser: false,
    logger: false,
    abortOnError: false,
  });
  app.useSecurityHeaders();
  app.useGlobalFilters(exceptionFilter);
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      errorHttpStatusCode: HttpStatus.UNPROCESSABLE_ENTITY,
    }),
  );
  return app;
}
