import { createHash, createHmac, randomBytes, webcrypto } from 'node:crypto';
import { addSeconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { onlyRow, type Database } from '../db/database';
import { secrets } from './schema';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** Device keys and refresh tokens are random, not chosen by people, so a fast hash is enough. */
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

export interface AccessClaims {
  accountId: string;
  signInId: string;
}

export interface Signer {
  sign(claims: AccessClaims, now: Date): Promise<string>;
  /** Gives undefined for a token that is forged, damaged or expired. */
  verify(token: string, now: Date): Promise<AccessClaims | undefined>;
  /** A stable alias for a value, such as a network address, that must not be stored itself. */
  alias(value: string): string;
}

async function generatedSecret(db: Database): Promise<string> {
  await db.insert(secrets).values({ name: 'token', value: randomToken() }).onConflictDoNothing();
  return onlyRow(await db.select().from(secrets).where(eq(secrets.name, 'token'))).value;
}

export async function createSigner(db: Database, configuredSecret: string | undefined): Promise<Signer> {
  const secret = Buffer.from(configuredSecret ?? (await generatedSecret(db)));
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await webcrypto.subtle.importKey('raw', secret, algorithm, false, ['sign', 'verify']);
  return {
    sign: (claims, now) =>
      new SignJWT({ ...claims })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(addSeconds(now, ACCESS_TOKEN_SECONDS))
        .sign(key),
    verify: (token, currentDate) =>
      jwtVerify<AccessClaims>(token, key, { algorithms: ['HS256'], currentDate }).then(
        ({ payload }) => payload,
        () => undefined,
      ),
    alias: (value) => createHmac('sha256', secret).update(`alias:${value}`).digest('base64url'),
  };
}
