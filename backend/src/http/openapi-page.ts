import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import type { OpenAPIObject } from '@nestjs/swagger';
import { Database } from '../database/database';
import { buildRecordPaths } from '../records/record-paths';

function createDocument(app: INestApplication): OpenAPIObject {
  const baseDocument = new DocumentBuilder()
    .setTitle('Siltline API')
    .setDescription(
      'Sign in with `POST /auth/session`, then enter its `accessToken` under Authorize.',
    )
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  const document = SwaggerModule.createDocument(app, baseDocument);
  const recordPaths = buildRecordPaths(app.get(Database).catalog);
  return { ...document, paths: { ...document.paths, ...recordPaths } };
}

/** Serves the page at `/docs` and the document at `/docs-json`, built on the first request. */
export function serveOpenApiPage(app: INestApplication): void {
  SwaggerModule.setup('docs', app, () => createDocument(app), {
    customSiteTitle: 'Siltline API',
    // The default validator is a hosted service.
    swaggerOptions: { validatorUrl: null },
  });
}
