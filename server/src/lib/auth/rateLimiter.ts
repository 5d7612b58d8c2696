import ipaddr from "ipaddr.js";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../apiError.js";

/** At most `points` requests in a window of `duration` seconds. */
export const DEFAULT_RATE_LIMITS = {
  codesPerEmail: { points: 5, duration: 15 * 60 },
  dailyCodesPerEmail: { points: 20, duration: 24 * 60 * 60 },
  codesPerIp: { points: 200, duration: 60 * 60 },
  verificationsPerIp: { points: 600, duration: 60 * 60 },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

export interface RateLimiter {
  /** Counts one request, and throws `rate_limited` if `key` is over the limit. */
  consume(key: string): Promise<void>;
  refund(key: string): Promise<void>;
}

export function createRateLimiter(
  pool: Pool,
  limits: RateLimits,
  name: keyof RateLimits,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    ...limits[name],
    keyPrefix: name,
    storeClient: pool,
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
  return {
    async consume(key) {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const seconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        throw new ApiError("rate_limited", undefined, { "Retry-After": String(seconds) });
      }
    },
    async refund(key) {
      await limiter.reward(key);
    },
  };
}

/** Returns an IPv4 address, or the /64 prefix of an IPv6 one, since a subscriber has all of it. */
export function getNetworkKey(ip = ""): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}
