import createClient from "openapi-fetch";
import type { Language } from "../domain/content";
import type { paths } from "./generated/schema";
import * as schemas from "./responseSchemas";
import { sendRequest } from "./sendRequest";
import type * as Api from "./types";

export type Fetch = (request: Request) => Promise<Response>;

/** One method for each route. Every method rejects with an `ApiError`. */
export interface ApiClient {
  requestCode(email: string, uiLanguage: Language): Promise<void>;
  verifyCode(email: string, code: string): Promise<Api.SignInResponse>;
  refreshTokens(refreshToken: string): Promise<Api.TokenPair>;
  logOut(refreshToken: string): Promise<void>;
  updateProfile(token: string, body: Api.ProfileUpdate, cancel?: AbortSignal): Promise<Api.Profile>;
  deleteAccount(token: string): Promise<void>;
  pushRecords(
    token: string,
    body: Api.PushRequest,
    cancel?: AbortSignal,
  ): Promise<Api.PushResponse>;
  pullRecords(token: string, since?: string, cancel?: AbortSignal): Promise<Api.PullResponse>;
  getLeaderboard(token: string, period: Api.LeaderboardPeriod): Promise<Api.Leaderboard>;
  getContentVersion(): Promise<Api.ContentVersion>;
  getContentDelta(since: number): Promise<Api.ContentDelta>;
}

function createAuthHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

/** `fetch` defaults to the platform's. */
export function createApiClient(apiUrl: string, fetch?: Fetch): ApiClient {
  const { GET, POST, PUT, DELETE } = createClient<paths>({ baseUrl: apiUrl, fetch });
  return {
    requestCode: (email, uiLanguage) =>
      sendRequest(schemas.emptySchema, (signal) =>
        POST("/auth/code/request", { body: { email, uiLanguage }, signal }),
      ),
    verifyCode: (email, code) =>
      sendRequest(schemas.signInSchema, (signal) =>
        POST("/auth/code/verify", { body: { email, code }, signal }),
      ),
    refreshTokens: (refreshToken) =>
      sendRequest(schemas.tokenPairSchema, (signal) =>
        POST("/auth/refresh", { body: { refreshToken }, signal }),
      ),
    logOut: (refreshToken) =>
      sendRequest(schemas.emptySchema, (signal) =>
        POST("/auth/logout", { body: { refreshToken }, signal }),
      ),
    updateProfile: (token, body, cancel) =>
      sendRequest(
        schemas.profileSchema,
        (signal) => PUT("/profile", { body, headers: createAuthHeaders(token), signal }),
        cancel,
      ),
    deleteAccount: (token) =>
      sendRequest(schemas.emptySchema, (signal) =>
        DELETE("/account", { headers: createAuthHeaders(token), signal }),
      ),
    pushRecords: (token, body, cancel) =>
      sendRequest(
        schemas.pushSchema,
        (signal) => POST("/sync/push", { body, headers: createAuthHeaders(token), signal }),
        cancel,
      ),
    pullRecords: (token, since, cancel) =>
      sendRequest(
        schemas.pullSchema,
        (signal) =>
          GET("/sync/pull", {
            params: { query: { since } },
            headers: createAuthHeaders(token),
            signal,
          }),
        cancel,
      ),
    getLeaderboard: (token, period) =>
      sendRequest(schemas.leaderboardSchema, (signal) =>
        GET("/leaderboard", {
          params: { query: { period } },
          headers: createAuthHeaders(token),
          signal,
        }),
      ),
    getContentVersion: () =>
      sendRequest(schemas.contentVersionSchema, (signal) => GET("/content/version", { signal })),
    getContentDelta: (since) =>
      sendRequest(schemas.contentDeltaSchema, (signal) =>
        GET("/content/phrases", { params: { query: { since } }, signal }),
      ),
  };
}
