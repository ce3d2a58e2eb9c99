import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../config/settings';
import { ApiError } from './ApiError';
import { hostFilter } from './network';

const SELF = "'self'";
const NONE = "'none'";
const LOCAL_CONTENT = [SELF, 'data:', 'blob:'];

const contentPolicy = ({ webConnectOrigins }: Settings) => ({
  defaultSrc: [SELF],
  // CanvasKit and SQLite are WebAssembly. JavaScript's eval stays forbidden.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF, 'blob:'],
  // react-native-web writes its style sheet at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: LOCAL_CONTENT,
  fontSrc: LOCAL_CONTENT,
  connectSrc: [...LOCAL_CONTENT, ...webConnectOrigins],
  objectSrc: [NONE],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
});

/** For every request, the browser build's files included. */
export async function guardServer(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(settings) },
    strictTransportSecurity: settings.production && { includeSubDomains: false },
    // Browsers log an error for these over plain HTTP, which a tablet on the local network uses.
    crossOriginOpenerPolicy: settings.production,
    originAgentCluster: settings.production,
  });
  const isOwnName = hostFilter(settings);
  app.addHook('onRequest', async ({ headers }) => {
    // Not request.hostname, which would believe X-Forwarded-Host.
    if (isOwnName((headers.host ?? '').replace(/:\d*$/, ''))) return;
    throw new ApiError(
      'invalid_request',
      'This server does not answer to that host name. See ALLOWED_HOSTS.',
      {
        status: 403,
      },
    );
  });
  await app.register(cors, {
    origin: settings.allowedOrigins,
    methods: ['GET', 'POST', 'DELETE'],
    maxAge: 3600,
  });
}
