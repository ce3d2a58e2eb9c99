import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { RECIPIENT_META_NAME } from '@whiteboard/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../config/settings';
import { ApiError } from './ApiError';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

const isNavigation = ({ method, headers }: FastifyRequest) =>
  method === 'GET' && headers.accept?.includes('text/html');

/** Serves the browser build. Any other address that a browser opens gets its page, for the app to route. */
export async function serveWebApp(app: FastifyInstance, { webDir, recipient }: Settings): Promise<void> {
  const content = recipient.replace(/["&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  const meta = `<meta name="${RECIPIENT_META_NAME}" content="${content}">`;

  async function sendPage(_request: FastifyRequest, reply: FastifyReply) {
    const page = await readFile(join(webDir, 'index.html'), 'utf8').catch(() => {
      throw new ApiError('not_found', 'The browser build is missing. Run `npm run build`.');
    });
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache');
    return page.replace('</head>', () => `${meta}</head>`);
  }

  await app.register(fastifyStatic, {
    root: webDir,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });
  for (const path of ['/', '/index.html']) app.get(path, { schema: { hide: true } }, sendPage);
  app.setNotFoundHandler(async (request, reply) => {
    if (isNavigation(request)) return sendPage(request, reply.status(200));
    throw new ApiError('not_found', 'There is no such route.');
  });
}
