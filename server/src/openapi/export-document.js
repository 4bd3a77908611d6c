import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../app.module.js';
import { OperatorError, reportFatalError } from '../common/operator-error.js';

const DOCUMENT_URL = new URL('../../openapi.json', import.meta.url);

async function createDocumentText() {
  // Preview mode instantiates no provider, so it needs no configuration or database.
  const app = await NestFactory.create(
    AppModule.forRoot({}),
    new FastifyAdapter(),
    {
      preview: true,
      logger: ['error'],
    },
  );
  const metadata = new DocumentBuilder()
    .setTitle('Kokoden API')
    .setDescription(
      'Stores with power outlets in Japan. No route needs authentication.',
    )
    .setVersion('1.0.0')
    .build();
  const document = SwaggerModule.createDocument(app, metadata, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}

async function exportDocument() {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const documentText = await createDocumentText();
  if (!values.check) {
    await writeFile(DOCUMENT_URL, documentText);
  } else if (documentText !== (await readFile(DOCUMENT_URL, 'utf8'))) {
    throw new OperatorError(
      'server/openapi.json is stale. Run `npm run generate:api`.',
    );
  }
}

await exportDocument().catch(reportFatalError);
