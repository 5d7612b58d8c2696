import type { NextFunction, Request, Response } from "express";
import { authenticate } from "../lib/auth/sessions.js";
import type { Services } from "../lib/services.js";

export type UserResponse<Body = unknown> = Response<Body, { userId: string }>;

type UserMiddleware = (
  request: Request,
  response: UserResponse,
  next: NextFunction,
) => Promise<void>;

/** Sets `response.locals.userId` from the bearer token, or rejects the request. */
export function requireUser(services: Services): UserMiddleware {
  return async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.get("Authorization") ?? "")?.[1] ?? "";
    response.locals.userId = await authenticate(services, token);
    next();
  };
}
