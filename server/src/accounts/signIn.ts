import type { SessionReply } from '@whiteboard/contract';
import { addDays } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import { countToday, nextDay } from '../caps/dailyCaps';
import { onlyRow, type Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { accounts, lockers, signIns } from './schema';
import { signedOut, type AccountServices } from './student';
import { ACCESS_TOKEN_SECONDS, hashToken, randomToken, type AccessClaims } from './tokens';

const REFRESH_TOKEN_DAYS = 90;
const CLAIMS = { signInId: signIns.id, accountId: signIns.accountId };

type RefreshColumns = Pick<typeof signIns.$inferInsert, 'refreshTokenHash' | 'expiresAt'>;

async function issueTokens(
  { signer, now }: AccountServices,
  store: (columns: RefreshColumns) => Promise<AccessClaims[]>,
): Promise<SessionReply> {
  const refreshToken = randomToken();
  const expiresAt = addDays(now(), REFRESH_TOKEN_DAYS);
  const [claims] = await store({ refreshTokenHash: hashToken(refreshToken), expiresAt });
  if (!claims) throw signedOut();
  return { accessToken: await signer.sign(claims, now()), refreshToken, expiresIn: ACCESS_TOKEN_SECONDS };
}

const findAccount = (db: Database, deviceKeyHash: string) =>
  db.select({ id: accounts.id }).from(accounts).where(eq(accounts.deviceKeyHash, deviceKeyHash));

function createAccount(
  { db, settings, signer, now }: AccountServices,
  deviceKeyHash: string,
  network: string,
) {
  return db.transaction(async (tx) => {
    const [created] = await tx
      .insert(accounts)
      .values({ deviceKeyHash, createdAt: now() })
      .onConflictDoNothing()
      .returning({ id: accounts.id });
    if (!created) return onlyRow(await findAccount(tx, deviceKeyHash));
    await tx.insert(lockers).values({ accountId: created.id });
    if (await countToday(tx, `accounts:${signer.alias(network)}`, settings.newAccountsPerDay, now()))
      return created;
    throw new ApiError('rate_limited', 'Too many new accounts from this network today.', {
      resetAt: nextDay(now()).toISOString(),
    });
  });
}

export async function signInDevice(
  services: AccountServices,
  deviceKey: string,
  network: string,
): Promise<SessionReply> {
  const deviceKeyHash = hashToken(deviceKey);
  const [known] = await findAccount(services.db, deviceKeyHash);
  const { id: accountId } = known ?? (await createAccount(services, deviceKeyHash, network));
  return issueTokens(services, (columns) =>
    services.db
      .insert(signIns)
      .values({ accountId, ...columns })
      .returning(CLAIMS),
  );
}

/** One statement swaps the token, so each refresh token works exactly once. */
export function rotateTokens(services: AccountServices, refreshToken: string): Promise<SessionReply> {
  return issueTokens(services, (columns) =>
    services.db
      .update(signIns)
      .set(columns)
      .where(
        and(eq(signIns.refreshTokenHash, hashToken(refreshToken)), gt(signIns.expiresAt, services.now())),
      )
      .returning(CLAIMS),
  );
}

export async function revokeSignIn(db: Database, refreshToken: string): Promise<void> {
  await db.delete(signIns).where(eq(signIns.refreshTokenHash, hashToken(refreshToken)));
}
