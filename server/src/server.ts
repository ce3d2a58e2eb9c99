import { doneSchema } from '@whiteboard/contract';
import { sql } from 'drizzle-orm';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { requireStudent } from './accounts/student';
import { drainOnClose } from './http/draining';
import { answerError } from './http/errors';
import { guardServer } from './http/guards';
import { acceptOnlyJson } from './http/jsonBody';
import { describeApi } from './http/openApi';
import { serveWebApp } from './http/webApp';
import { accountRoutes, signInRoutes } from './routes/accounts';
import { guardApi } from './routes/guardApi';
import { planRoutes } from './routes/plans';
import { practiceRoutes } from './routes/practice';
import { reportRoutes } from './routes/reports';
import { sourceRoutes } from './routes/sources';
import { tutorRoutes } from './routes/tutor';
import type { Routes, Services } from './services';

/** Every route of these needs a session. */
export const STUDENT_ROUTES: Routes[] = [
  accountRoutes,
  planRoutes,
  sourceRoutes,
  practiceRoutes,
  tutorRoutes,
  reportRoutes,
];

const LONGEST_ID = 128;
const UPLOAD_TIMEOUT_MS = 120_000;

/** Closing the server closes its services. */
export async function buildServer(
  services: Services,
  studentRoutes = STUDENT_ROUTES,
): Promise<FastifyInstance> {
  const { settings, db, log, upkeep } = services;
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: (_address, hop) => hop < settings.trustedProxies,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    routerOptions: { maxParamLength: 3 * LONGEST_ID },
    return503OnClosing: false,
    frameworkErrors: answerError,
    pluginTimeout: 0,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.addHook('onReady', () => upkeep.run());
  app.addHook('onClose', services.close);
  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    const { statusCode: status, elapsedTime } = reply;
    reply.log.info({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) }, 'request');
  });
  acceptOnlyJson(app);
  drainOnClose(app);
  await guardServer(app, settings);
  await describeApi(app);
  await serveWebApp(app, settings);

  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server and its database answer',
        security: [],
        response: { 200: doneSchema },
      },
    },
    async () => {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  );
  await app.register(async (api) => {
    await guardApi(api, services);
    await api.register(signInRoutes, { services });
    await api.register(async (signedIn) => {
      signedIn.addHook('onRequest', requireStudent(services));
      for (const routes of studentRoutes) await signedIn.register(routes, { services });
    });
  });
  return app;
}
