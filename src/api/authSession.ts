import { createSerialQueue } from "../domain/serialQueue";
import type { ApiClient } from "./client";
import { ApiError, hasErrorCode } from "./errors";
import type { TokenPair } from "./types";

export interface StoredTokens extends TokenPair {
  userId: string;
}

export interface TokenStorage {
  loadTokens(): Promise<StoredTokens | null>;
  saveTokens(tokens: StoredTokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

export interface AuthSession {
  /** Stores the tokens of a sign-in. */
  startSession(tokens: StoredTokens): Promise<void>;
  /** Deletes the tokens, and revokes them without waiting for the server. */
  endSession(): Promise<void>;
  /** Calls `send` with the access token of `userId`, and once more after a refresh if needed. */
  sendAs<Result>(userId: string, send: (accessToken: string) => Promise<Result>): Promise<Result>;
}

/** Token access is serialized, so that a refresh can neither run twice nor undo a sign-out. */
export function createAuthSession(api: ApiClient, storage: TokenStorage): AuthSession {
  const enqueue = createSerialQueue();

  async function loadUserTokens(userId: string): Promise<StoredTokens> {
    const tokens = await storage.loadTokens();
    if (tokens?.userId === userId) return tokens;
    throw new ApiError("refresh_token_invalid", "No tokens are stored for this userId.");
  }

  async function refreshTokens(refusedTokens: StoredTokens): Promise<StoredTokens> {
    const tokens = await loadUserTokens(refusedTokens.userId);
    if (tokens.refreshToken !== refusedTokens.refreshToken) return tokens;
    const newTokens = { ...tokens, ...(await api.refreshTokens(tokens.refreshToken)) };
    await storage.saveTokens(newTokens);
    return newTokens;
  }

  return {
    startSession: (tokens) => enqueue(() => storage.saveTokens(tokens)),

    endSession: () =>
      enqueue(async () => {
        const tokens = await storage.loadTokens();
        if (!tokens) return;
        await storage.deleteTokens();
        // If the request fails, the refresh token, which nothing holds now, expires by itself.
        api.logOut(tokens.refreshToken).catch(() => undefined);
      }),

    async sendAs(userId, send) {
      const tokens = await enqueue(() => loadUserTokens(userId));
      try {
        return await send(tokens.accessToken);
      } catch (error) {
        if (!hasErrorCode(error, "access_token_expired", "access_token_invalid")) throw error;
        const { accessToken } = await enqueue(() => refreshTokens(tokens));
        return send(accessToken);
      }
    },
  };
}
