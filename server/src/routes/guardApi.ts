import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { readClaims } from '../accounts/student';
import { ApiError } from '../http/ApiError';
import { networkOf } from '../http/network';
import type { Services } from '../services';

/** Counts each account apart, so that a classroom behind one address does not share a limit. */
export async function guardApi(api: FastifyInstance, services: Services): Promise<void> {
  await api.register(rateLimit, {
    global: false,
    max: services.settings.rateLimitPerMinute,
    timeWindow: 60_000,
    keyGenerator: ({ claims, ip }) => claims?.accountId ?? networkOf(ip),
    errorResponseBuilder: (_request, { after }) =>
      new ApiError('rate_limited', `Too many requests. Try again in ${after}.`),
  });
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    await readClaims(services, request);
  });
  api.addHook('onRequest', api.rateLimit());
}
