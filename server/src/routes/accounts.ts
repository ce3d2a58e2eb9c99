import {
  doneSchema,
  sessionReplySchema,
  sessionRequestSchema,
  signOutRequestSchema,
} from '@whiteboard/contract';
import { eq } from 'drizzle-orm';
import { accounts, lockers } from '../accounts/schema';
import { revokeSignIn, rotateTokens, signInDevice } from '../accounts/signIn';
import { networkOf } from '../http/network';
import type { Routes } from '../services';

const DONE = { ok: true } as const;
const response = { 200: doneSchema };

export const signInRoutes: Routes = async (app, { services }) => {
  app.post(
    '/auth/session',
    {
      schema: {
        summary: 'Sign in with a device key, or swap a refresh token for new tokens',
        security: [],
        body: sessionRequestSchema,
        response: { 200: sessionReplySchema },
      },
    },
    ({ body: { deviceKey, refreshToken = '' }, ip }) =>
      deviceKey ? signInDevice(services, deviceKey, networkOf(ip)) : rotateTokens(services, refreshToken),
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: "Revoke a sign-in's tokens", security: [], body: signOutRequestSchema, response } },
    async ({ body }) => {
      await revokeSignIn(services.db, body.refreshToken);
      return DONE;
    },
  );
};

export const accountRoutes: Routes = async (app, { services: { db, leases } }) => {
  app.delete(
    '/account/content',
    { schema: { summary: "Purge all of the student's work, and cancel requests in flight", response } },
    async ({ student: { accountId } }) => {
      await db.transaction(async (tx) => {
        // Purges of one account take turns.
        await tx.select({ id: accounts.id }).from(accounts).where(eq(accounts.id, accountId)).for('update');
        await tx.delete(lockers).where(eq(lockers.accountId, accountId));
        await tx.insert(lockers).values({ accountId });
      });
      await leases.renew();
      return DONE;
    },
  );

  app.delete(
    '/account',
    { schema: { summary: 'Erase the account and its work', response } },
    async (request) => {
      await db.delete(accounts).where(eq(accounts.id, request.student.accountId));
      await leases.renew();
      return DONE;
    },
  );
};
