import type { Logger } from "pino";
import { generateRandomCode } from "../src/lib/auth/signInCodes.js";
import { createPool } from "../src/lib/database.js";
import type { Services } from "../src/lib/services.js";
import { TEST_LOGIN } from "./testLogin.js";

const HIGH_LIMIT = { points: 1_000_000, duration: 60 };

/** Returns the services, except the mailer, for a server that holds no real accounts. */
export function createLocalServices(databaseUrl: string, logger: Logger): Omit<Services, "mailer"> {
  return {
    pool: createPool(databaseUrl, logger),
    logger,
    secret: "local-secret-that-protects-no-real-account",
    rateLimits: {
      codesPerEmail: HIGH_LIMIT,
      dailyCodesPerEmail: HIGH_LIMIT,
      codesPerIp: HIGH_LIMIT,
      verificationsPerIp: HIGH_LIMIT,
    },
    trustedProxyCount: 0,
    generateCode: (email) => (email === TEST_LOGIN.email ? TEST_LOGIN.code : generateRandomCode()),
    getCurrentTime: () => new Date(),
  };
}
