import { readFile } from 'node:fs/promises';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { ascending } from '#domain/rules/order.js';
import { inspectServer } from '../route-list.js';
import { describeOperation } from './operations.js';
import { readRecordSchemas } from './record-schemas.js';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

const ERROR_SCHEMA = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
  },
};

function transformRoute(options) {
  const { schema, url } = jsonSchemaTransform(options);
  return { url, schema: { ...schema, ...options.route.config.operation } };
}

/** Registers the server's route schemas on a separate instance, so that the server never loads the generator. */
export const createOpenApiDocument = () =>
  inspectServer(async ({ routes, db }) => {
    const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
    const app = Fastify();
    app.setValidatorCompiler(validatorCompiler);
    await app.register(swagger, {
      openapi: {
        openapi: '3.1.0',
        info: {
          title: 'Innlet API',
          version,
          description: 'docs/api.md explains sign-in, errors, idempotency, sync and events.',
        },
        components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      },
      refResolver: { buildLocalReference: (schema) => schema.$id },
      transform: transformRoute,
    });

    const schemas = { error: ERROR_SCHEMA, ...(await readRecordSchemas(db)) };
    for (const [$id, schema] of Object.entries(schemas)) app.addSchema({ $id, ...schema });
    for (const route of routes.toSorted(ascending('url'))) {
      const { method, url, schema } = route;
      app.route({ method, url, schema, config: { operation: describeOperation(route) }, handler() {} });
    }
    await app.ready();
    return app.swagger();
  });
