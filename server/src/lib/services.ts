import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Mailer } from "./auth/mailer.js";
import type { RateLimits } from "./auth/rateLimiter.js";

/** Everything that the app takes from its entry point. */
export interface Services {
  pool: Pool;
  logger: Logger;
  mailer: Mailer;
  /** The key of every signature and keyed hash. */
  secret: string;
  rateLimits: RateLimits;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  generateCode: (email: string) => string;
  getCurrentTime: () => Date;
}
