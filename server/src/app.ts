import compression from "compression";
import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import type { Services } from "./lib/services.js";
import { handleError, rejectUnknownRoute } from "./middlewares/errorHandler.js";
import { createRequestLogger } from "./middlewares/requestLogger.js";
import { createRouter } from "./routes/index.js";

export function createApp(services: Services): Express {
  const app = express();
  app.set("trust proxy", services.trustedProxyCount);
  app.set("etag", false);

  app.use(createRequestLogger(services.logger));
  app.use(helmet());
  // Any origin may call: requests are authorized by a bearer token, never by a cookie.
  app.use(cors({ exposedHeaders: ["Retry-After"] }));
  app.use(compression());
  app.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });

  app.use(createRouter(services));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
