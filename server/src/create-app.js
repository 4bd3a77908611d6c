import {
  ConsoleLogger,
  HttpStatus,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.js';
import { ApiExceptionFilter } from './http/api-exception.filter.js';

const BODY_LIMIT_BYTES = 8 * 1024;

/** Creates the HTTP application without listening. Fastify's request log stays off: it records addresses and queries. */
export async function createApp(
  config,
  logger = new ConsoleLogger({ json: true }),
) {
  const exceptionFilter = new ApiExceptionFilter();
  const adapter = new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: config.trustedProxies,
    frameworkErrors: (error, _request, reply) =>
      exceptionFilter.sendError(error, reply),
  });
  const app = await NestFactory.create(AppModule.forRoot(config), adapter, {
    logger,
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
