import { Router, type Request } from "express";
import { computeKeyedHash } from "../lib/auth/keyedHash.js";
import { createRateLimiter, getNetworkKey } from "../lib/auth/rateLimiter.js";
import { endSession, refreshSession } from "../lib/auth/sessions.js";
import { sendSignInCode, signIn } from "../lib/auth/signInCodes.js";
import type { Services } from "../lib/services.js";
import { parseInput } from "../lib/validation.js";
import { parseSmallBody } from "../middlewares/jsonBody.js";
import {
  codeRequestSchema,
  codeVerificationSchema,
  refreshRequestSchema,
} from "../schemas/auth.js";

export function createAuthRouter(services: Services): Router {
  const { pool, rateLimits, secret } = services;
  const codesPerIp = createRateLimiter(pool, rateLimits, "codesPerIp");
  const codesPerEmail = createRateLimiter(pool, rateLimits, "codesPerEmail");
  const dailyCodesPerEmail = createRateLimiter(pool, rateLimits, "dailyCodesPerEmail");
  const verificationsPerIp = createRateLimiter(pool, rateLimits, "verificationsPerIp");
  const hashIp = (request: Request): string =>
    computeKeyedHash(secret, "ip", getNetworkKey(request.ip));
  const router = Router();

  router.post("/auth/code/request", parseSmallBody, async (request, response) => {
    const { email, uiLanguage = "en" } = parseInput(codeRequestSchema, request.body);
    const emailHash = computeKeyedHash(secret, "email", email);
    await codesPerIp.consume(hashIp(request));
    await codesPerEmail.consume(emailHash);
    await dailyCodesPerEmail.consume(emailHash);
    try {
      await sendSignInCode(services, email, uiLanguage);
    } catch (error) {
      // Retrying during a mail outage must not lock the learner out after it.
      await Promise.all([codesPerEmail.refund(emailHash), dailyCodesPerEmail.refund(emailHash)]);
      throw error;
    }
    response.sendStatus(204);
  });

  router.post("/auth/code/verify", parseSmallBody, async (request, response) => {
    const { email, code } = parseInput(codeVerificationSchema, request.body);
    await verificationsPerIp.consume(hashIp(request));
    response.json(await signIn(services, email, code));
  });

  router.post("/auth/refresh", parseSmallBody, async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    response.json(await refreshSession(services, refreshToken));
  });

  router.post("/auth/logout", parseSmallBody, async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    await endSession(services, refreshToken);
    response.sendStatus(204);
  });

  return router;
}
