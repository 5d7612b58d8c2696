import type { ContentPack } from "../../src/domain/content";
import { BUNDLED_PACK } from "../../src/platform/bundledPack";
import { createFaultInjector } from "../faultInjector";
import { createAccountStore } from "./accounts";
import { createContentStore } from "./content";
import { Refusal } from "./refusal";
import { getLeaderboard, getProfile, updateProfile } from "./users";

/**
 * The API in memory, for `createTestDevice({ api })`. `faults` switches on delay, offline, errors
 * and lost responses for every device; a device has the same switches for itself alone.
 */
export function createFakeApi(publishedPack: ContentPack = BUNDLED_PACK) {
  const accounts = createAccountStore();
  const content = createContentStore(publishedPack);
  // The clock starts with a test device's, and each request takes one second.
  let now = new Date("2027-01-13T09:00:00+08:00");

  /** Returns the response body; undefined means 204. */
  function routeRequest(request: Request, body: unknown) {
    const { pathname, searchParams } = new URL(request.url);
    const authenticate = () => accounts.authenticate(request.headers.get("Authorization"));
    switch (`${request.method} ${pathname}`) {
      case "POST /auth/code/request":
        return accounts.requestCode(body, now);
      case "POST /auth/code/verify": {
        const { user, ...tokens } = accounts.verifyCode(body, now);
        return { ...tokens, user: getProfile(user, now) };
      }
      case "POST /auth/refresh":
        return accounts.refreshTokens(body);
      case "POST /auth/logout":
        return accounts.logOut(body);
      case "GET /profile":
        return getProfile(authenticate(), now);
      case "PUT /profile":
        updateProfile(authenticate(), accounts.users, body);
        return getProfile(authenticate(), now);
      case "DELETE /account":
        return accounts.deleteUser(authenticate());
      case "POST /sync/push": {
        const rejectedRecords = authenticate().records.pushRecords(body, now);
        const { totalXp, weeklyXp } = getProfile(authenticate(), now);
        return { totalXp, weeklyXp, rejectedRecords };
      }
      case "GET /sync/pull": {
        const page = authenticate().records.pullRecords(searchParams.get("since"));
        return { ...page, profile: getProfile(authenticate(), now) };
      }
      case "GET /leaderboard":
        return getLeaderboard(authenticate(), accounts.users, searchParams.get("period"), now);
      case "GET /content/version":
        return content.getVersion();
      case "GET /content/phrases":
        return content.getDelta(Number(searchParams.get("since")));
      default:
        throw new Refusal(404, "not_found");
    }
  }

  async function handleRequest(request: Request) {
    const bodyText = await request.text();
    now = new Date(now.getTime() + 1000);
    try {
      const body = routeRequest(request, bodyText ? JSON.parse(bodyText) : undefined);
      return body ? new Response(JSON.stringify(body)) : new Response(null, { status: 204 });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { code, message, status } = error;
      return new Response(JSON.stringify({ code, message }), { status });
    }
  }

  return {
    url: "http://api.invalid",
    ...createFaultInjector(handleRequest),
    users: accounts.users,
    getSignInCode: async (email: string) => accounts.getSignInCode(email),
    expireAccessTokens: accounts.expireAccessTokens,
    expireSessions: accounts.expireSessions,
    publishContent: content.publishContent,
    getCurrentTime: () => now,
    advanceDays(dayCount: number) {
      now = new Date(now.getTime() + dayCount * 86_400_000);
    },
  };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
