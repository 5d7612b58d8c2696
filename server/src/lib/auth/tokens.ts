import { createHash, randomBytes } from "node:crypto";
import { errors, jwtVerify, SignJWT } from "jose";
import { ApiError } from "../apiError.js";
import { addMilliseconds, MINUTE_MS } from "../time.js";
import { computeKeyedHash, isSameHash } from "./keyedHash.js";

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export interface AccessClaims {
  userId: string;
  sessionId: string;
}

export function signAccessToken(secret: string, claims: AccessClaims, now: Date): Promise<string> {
  return new SignJWT({ sid: claims.sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(claims.userId)
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(secret));
}

export async function verifyAccessToken(
  secret: string,
  token: string,
  now: Date,
): Promise<AccessClaims> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, Buffer.from(secret), {
      algorithms: ["HS256"],
      requiredClaims: ["sub", "sid", "exp"],
      currentDate: now,
    });
    return { userId: payload.sub, sessionId: payload.sid };
  } catch (error) {
    const isExpired = error instanceof errors.JWTExpired;
    throw new ApiError(isExpired ? "access_token_expired" : "access_token_invalid");
  }
}

// A refresh token is `userId.nonce.signature`. The signature proves that the account once existed,
// which tells a deleted account from a forged token without keeping any row.

function signRefreshToken(secret: string, userId: string, nonce: string): string {
  const payload = `${userId}.${nonce}`;
  return `${payload}.${computeKeyedHash(secret, "refresh-signature", payload)}`;
}

export function createRefreshToken(secret: string, userId: string): string {
  return signRefreshToken(secret, userId, randomBytes(32).toString("base64url"));
}

/** Is deterministic, so that a repeated refresh request yields the same successor. */
export function deriveNextRefreshToken(secret: string, userId: string, token: string): string {
  return signRefreshToken(secret, userId, computeKeyedHash(secret, "refresh-successor", token));
}

/** Returns the user id in `token`, or null if the signature is invalid. */
export function readRefreshTokenUserId(secret: string, token: string): string | null {
  const [userId = "", nonce = ""] = token.split(".");
  return isSameHash(token, signRefreshToken(secret, userId, nonce)) ? userId : null;
}

export function hashRefreshToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}
