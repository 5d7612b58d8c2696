import { randomUUID } from "node:crypto";
import { z } from "zod";
import { LANGUAGES, type Language } from "../../src/domain/content";
import { normalizeCode, normalizeEmail } from "../../src/domain/signIn";
import { parseInput, Refusal } from "./refusal";
import { createUser, type FakeUser } from "./users";

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPT_COUNT = 5;

const emailSchema = z.string().transform(normalizeEmail).pipe(z.email());
const codeRequestSchema = z.object({
  email: emailSchema,
  uiLanguage: z.enum(LANGUAGES).default("en"),
});
const verificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .transform(normalizeCode)
    .pipe(z.string().regex(/^\d{6}$/)),
});
const refreshSchema = z.object({ refreshToken: z.string() });

interface SignInCode {
  code: string;
  uiLanguage: Language;
  expiresAtMs: number;
  attemptCount: number;
}

interface Session {
  user: FakeUser;
  /** The current token, and the previous one until the current one is used. */
  validRefreshTokens: string[];
}

export function createAccountStore() {
  const users: FakeUser[] = [];
  const codesByEmail = new Map<string, SignInCode>();
  const sessionsByToken = new Map<string, Session>();
  const unexpiredAccessTokens = new Set<string>();
  let sentCodeCount = 0;

  function issueTokens(session: Session, usedRefreshToken?: string) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    session.validRefreshTokens = [tokens.refreshToken, usedRefreshToken ?? tokens.refreshToken];
    sessionsByToken.set(tokens.accessToken, session).set(tokens.refreshToken, session);
    unexpiredAccessTokens.add(tokens.accessToken);
    return tokens;
  }

  function findSession(token: string) {
    const session = sessionsByToken.get(token);
    if (session && !users.includes(session.user)) throw new Refusal(401, "account_deleted");
    return session;
  }

  return {
    users,
    getSignInCode: (email: string) => codesByEmail.get(normalizeEmail(email))!.code,
    expireAccessTokens: () => unexpiredAccessTokens.clear(),
    expireSessions: () => sessionsByToken.forEach((session) => (session.validRefreshTokens = [])),
    deleteUser: (user: FakeUser) => void users.splice(users.indexOf(user), 1),

    requestCode(body: unknown, now: Date) {
      const { email, uiLanguage } = parseInput(codeRequestSchema, body);
      const code = String(246_800 + sentCodeCount++);
      const expiresAtMs = now.getTime() + CODE_LIFETIME_MS;
      codesByEmail.set(email, { code, uiLanguage, expiresAtMs, attemptCount: 0 });
    },

    verifyCode(body: unknown, now: Date) {
      const { email, code } = parseInput(verificationSchema, body);
      const stored = codesByEmail.get(email);
      if (!stored || stored.expiresAtMs <= now.getTime()) throw new Refusal(401, "code_expired");
      if (++stored.attemptCount > MAX_ATTEMPT_COUNT) throw new Refusal(401, "too_many_attempts");
      if (stored.code !== code) throw new Refusal(401, "code_incorrect");
      codesByEmail.delete(email);
      if (!users.some((user) => user.email === email)) {
        users.push(createUser(email, stored.uiLanguage, now));
      }
      const user = users.find((candidate) => candidate.email === email)!;
      return { ...issueTokens({ user, validRefreshTokens: [] }), user };
    },

    refreshTokens(body: unknown) {
      const { refreshToken } = parseInput(refreshSchema, body);
      const session = findSession(refreshToken);
      if (!session?.validRefreshTokens.includes(refreshToken)) {
        throw new Refusal(401, "refresh_token_invalid");
      }
      return issueTokens(session, refreshToken);
    },

    logOut(body: unknown) {
      const session = sessionsByToken.get(parseInput(refreshSchema, body).refreshToken);
      if (session) session.validRefreshTokens = [];
    },

    authenticate(authorization: string | null) {
      const token = authorization?.replace("Bearer ", "") ?? "";
      const session = findSession(token);
      if (!session?.validRefreshTokens.length) throw new Refusal(401, "access_token_invalid");
      if (!unexpiredAccessTokens.has(token)) throw new Refusal(401, "access_token_expired");
      return session.user;
    },
  };
}
