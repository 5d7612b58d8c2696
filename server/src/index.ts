import { createSmtpMailer } from "./lib/auth/mailer.js";
import { DEFAULT_RATE_LIMITS } from "./lib/auth/rateLimiter.js";
import { generateRandomCode } from "./lib/auth/signInCodes.js";
import { createPool } from "./lib/database.js";
import { createLogger } from "./lib/logger.js";
import { startServer, stopOnSignal } from "./lib/server.js";
import { readSettings } from "./lib/settings.js";

const settings = readSettings();
const logger = createLogger("info");

const server = await startServer(
  {
    pool: createPool(settings.DATABASE_URL, logger),
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    secret: settings.JWT_SECRET,
    rateLimits: DEFAULT_RATE_LIMITS,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    generateCode: generateRandomCode,
    getCurrentTime: () => new Date(),
  },
  { port: settings.PORT },
);
stopOnSignal(server.stop);
logger.info({ port: server.port }, "Listening");
