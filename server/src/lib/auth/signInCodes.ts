import { randomInt } from "node:crypto";
import type { Language } from "../../schemas/common.js";
import type { TokenPair } from "../../schemas/auth.js";
import type { Profile } from "../../schemas/profile.js";
import { ApiError } from "../apiError.js";
import { runInTransaction } from "../database.js";
import { findOrCreateUser, getProfile } from "../profile/users.js";
import type { Services } from "../services.js";
import { addMilliseconds, MINUTE_MS } from "../time.js";
import { computeKeyedHash, isSameHash } from "./keyedHash.js";
import { createSession } from "./sessions.js";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

export function generateRandomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, "0");
}

/** Mails a new code. The previous code stays valid unless the SMTP server accepts the message. */
export async function sendSignInCode(
  services: Services,
  email: string,
  language: Language,
): Promise<void> {
  const { pool, secret } = services;
  const code = services.generateCode(email);
  try {
    await services.mailer.sendCode(email, code, language);
  } catch (error) {
    // The error's message quotes the recipient, so only its codes are logged.
    const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
    services.logger.error({ errorCode, responseCode }, "Sending a sign-in code failed");
    throw new ApiError("mail_failed");
  }
  await pool.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, ui_language, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = $2, ui_language = $3, expires_at = $4, attempt_count = 0`,
    [
      computeKeyedHash(secret, "email", email),
      computeKeyedHash(secret, "code", `${email}:${code}`),
      language,
      addMilliseconds(services.getCurrentTime(), CODE_LIFETIME_MS),
    ],
  );
}

/** Spends the code and starts a session, creating the account on its first sign-in. */
export async function signIn(
  services: Services,
  email: string,
  code: string,
): Promise<TokenPair & { user: Profile }> {
  const { pool, secret } = services;
  const now = services.getCurrentTime();
  const emailHash = computeKeyedHash(secret, "email", email);

  // The attempt commits before the comparison, so parallel guesses cannot share one.
  const { rows } = await pool.query<{ codeHash: string; attemptCount: number; language: Language }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND expires_at > $2
     RETURNING code_hash AS "codeHash", attempt_count AS "attemptCount", ui_language AS language`,
    [emailHash, now],
  );
  const [stored] = rows;
  if (!stored) throw new ApiError("code_expired");
  if (stored.attemptCount > MAX_ATTEMPT_COUNT) throw new ApiError("too_many_attempts");
  if (!isSameHash(stored.codeHash, computeKeyedHash(secret, "code", `${email}:${code}`))) {
    throw new ApiError("code_incorrect");
  }

  return runInTransaction(pool, async (client) => {
    const deletion = await client.query(
      "DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2",
      [emailHash, stored.codeHash],
    );
    if (deletion.rowCount === 0) throw new ApiError("code_expired");
    const userId = await findOrCreateUser(client, email, stored.language, now);
    const tokens = await createSession(client, secret, userId, now);
    return { ...tokens, user: await getProfile(client, userId, now) };
  });
}
