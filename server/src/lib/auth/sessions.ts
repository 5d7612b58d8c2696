import type { TokenPair } from "../../schemas/auth.js";
import { ApiError } from "../apiError.js";
import { getOnlyRow, type Queryable } from "../database.js";
import type { Services } from "../services.js";
import { addMilliseconds, DAY_MS } from "../time.js";
import {
  createRefreshToken,
  deriveNextRefreshToken,
  hashRefreshToken,
  readRefreshTokenUserId,
  signAccessToken,
  verifyAccessToken,
} from "./tokens.js";

/** Counted from the last refresh. */
const SESSION_LIFETIME_MS = 180 * DAY_MS;

export async function createSession(
  database: Queryable,
  secret: string,
  userId: string,
  now: Date,
): Promise<TokenPair> {
  const refreshToken = createRefreshToken(secret, userId);
  const { id: sessionId } = getOnlyRow(
    await database.query<{ id: string }>(
      "INSERT INTO sessions (user_id, token_hash, expires_at) VALUES ($1, $2, $3) RETURNING id",
      [userId, hashRefreshToken(refreshToken), addMilliseconds(now, SESSION_LIFETIME_MS)],
    ),
  );
  return { accessToken: await signAccessToken(secret, { userId, sessionId }, now), refreshToken };
}

/** `token` stays valid until its successor is used, so a lost response can be requested again. */
export async function refreshSession(services: Services, token: string): Promise<TokenPair> {
  const { pool, secret } = services;
  const now = services.getCurrentTime();
  const userId = readRefreshTokenUserId(secret, token);
  if (!userId) throw new ApiError("refresh_token_invalid");

  const refreshToken = deriveNextRefreshToken(secret, userId, token);
  const { rows } = await pool.query<{ id: string }>(
    `UPDATE sessions SET previous_token_hash = $2, token_hash = $3, expires_at = $5
     WHERE user_id = $1 AND $2 IN (token_hash, previous_token_hash) AND expires_at > $4
     RETURNING id`,
    [
      userId,
      hashRefreshToken(token),
      hashRefreshToken(refreshToken),
      now,
      addMilliseconds(now, SESSION_LIFETIME_MS),
    ],
  );
  const sessionId = rows[0]?.id;
  if (!sessionId) return rejectSession(pool, userId, "refresh_token_invalid");
  return { accessToken: await signAccessToken(secret, { userId, sessionId }, now), refreshToken };
}

export async function endSession({ pool, secret }: Services, token: string): Promise<void> {
  await pool.query(
    "DELETE FROM sessions WHERE user_id = $1 AND $2 IN (token_hash, previous_token_hash)",
    [readRefreshTokenUserId(secret, token), hashRefreshToken(token)],
  );
}

/** Returns the user id of an access token whose session still exists. */
export async function authenticate(services: Services, accessToken: string): Promise<string> {
  const { pool, secret } = services;
  const { userId, sessionId } = await verifyAccessToken(
    secret,
    accessToken,
    services.getCurrentTime(),
  );
  const { rowCount } = await pool.query("SELECT FROM sessions WHERE user_id = $1 AND id = $2", [
    userId,
    sessionId,
  ]);
  return rowCount ? userId : rejectSession(pool, userId, "access_token_invalid");
}

/** Throws `code`, or `account_deleted` if the user no longer exists. */
async function rejectSession(
  database: Queryable,
  userId: string,
  code: "access_token_invalid" | "refresh_token_invalid",
): Promise<never> {
  const { rowCount } = await database.query("SELECT FROM users WHERE id = $1", [userId]);
  throw new ApiError(rowCount ? code : "account_deleted");
}
