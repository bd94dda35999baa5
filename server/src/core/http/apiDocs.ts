import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { problemSchema } from '@sensor-alert/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { VERSION } from '../version';
import type { Routes } from './listener';

/** Call before adding routes: it describes those that come after it. */
export async function describeRoutes(routes: Routes) {
  await routes.register(swagger, {
    openapi: {
      info: {
        title: 'Sensor Alert',
        version: VERSION,
        description:
          'The bearer is a session token, or for /ingest a tag’s secret. Pushes come over the WebSocket at /push/stream.',
      },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ bearer: [] }],
    },
    transform: route =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          ...route.route.config?.documentedInput,
          response: {
            ...(route.schema?.response ?? {}),
            default: problemSchema,
          },
        },
      }),
  });
}

export async function apiDocsRoutes(routes: Routes) {
  await routes.register(swaggerUi, { routePrefix: '/docs' });
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Input that the handler checks itself. */
    documentedInput?: FastifySchema;
  }
}
