import swagger from '@fastify/swagger';
import { errorReplySchema } from '@whiteboard/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';

export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Study Whiteboard Tutor', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform: (route) => {
      const response = { ...(route.schema?.response as object | undefined), default: errorReplySchema };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
