import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Settings } from '../config/settings';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { purchases } from '../plans/schema';
import type { VerifiedPurchase } from '../plans/verifiers';
import { accounts, lockers, signIns } from './schema';
import type { AccessClaims, Signer } from './tokens';

export interface AccountServices {
  db: Database;
  settings: Settings;
  signer: Signer;
  now: () => Date;
}

export interface Student {
  accountId: string;
  /** Owns the student's work: store it with each row, and filter each query by it. */
  lockerId: string;
  createdAt: Date;
  purchase: VerifiedPurchase | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    claims?: AccessClaims;
    /** Set before the body is read, on every route that needs a session. */
    student: Student;
  }
}

export const signedOut = (): ApiError => new ApiError('unauthorized', 'Sign in to continue.');

/** Needs no database, so that rate limiting can come before any query. */
export async function readClaims({ signer, now }: AccountServices, request: FastifyRequest): Promise<void> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  request.claims = token === undefined ? undefined : await signer.verify(token, now());
}

/** Looks the sign-in up on each request, so that signing out takes effect at once on every instance. */
export function requireStudent({ db }: AccountServices): (request: FastifyRequest) => Promise<void> {
  const findStudent = db
    .select({
      accountId: accounts.id,
      lockerId: lockers.id,
      createdAt: accounts.createdAt,
      purchase: purchases,
    })
    .from(signIns)
    .innerJoin(accounts, eq(accounts.id, signIns.accountId))
    .innerJoin(lockers, eq(lockers.accountId, accounts.id))
    .leftJoin(purchases, eq(purchases.id, accounts.purchaseId))
    .where(eq(signIns.id, sql.placeholder('signInId')))
    // Built once, but unnamed on the server, which keeps connection poolers usable.
    .prepare('');

  return async (request) => {
    const [student] = request.claims ? await findStudent.execute({ signInId: request.claims.signInId }) : [];
    if (!student) throw signedOut();
    request.student = student;
  };
}
