import { randomUUID } from "node:crypto";
import request from "supertest";
import type { TokenPair } from "../../src/schemas/auth.js";
import type { PullResponse, RecordLists } from "../../src/schemas/sync.js";

export const createEmail = () => `${randomUUID()}@example.com`;

export type UserClient = ReturnType<typeof createUserClient>;

/** A device that is signed in to the server at `baseUrl`. */
export function createUserClient(baseUrl: string, tokens: TokenPair) {
  const api = request.agent(baseUrl).auth(tokens.accessToken, { type: "bearer" });

  const pull = async (since?: string): Promise<PullResponse> =>
    (await api.get("/sync/pull").query({ since }).expect(200)).body;

  return {
    ...tokens,
    api,
    pull,
    push: async (lists: Partial<Record<keyof RecordLists, unknown[]>>) =>
      (await api.post("/sync/push").send(lists).expect(200)).body,
    getProfile: async () => (await api.get("/profile").expect(200)).body,
    setName: (displayName: string) => api.put("/profile").send({ displayName }),
    getLeaderboard: async (period: string) =>
      (await api.get("/leaderboard").query({ period }).expect(200)).body,
    async pullAllPages(since?: string) {
      const pages = [await pull(since)];
      while (pages.at(-1)!.hasMore) pages.push(await pull(pages.at(-1)!.nextSince));
      return pages;
    },
  };
}
