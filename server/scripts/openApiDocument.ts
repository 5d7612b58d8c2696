import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type ResponseConfig,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import * as auth from "../src/schemas/auth.js";
import * as content from "../src/schemas/content.js";
import { ERRORS, errorResponseSchema, type ErrorCode } from "../src/schemas/error.js";
import { leaderboardQuerySchema, leaderboardSchema } from "../src/schemas/leaderboard.js";
import { profileSchema, profileUpdateSchema } from "../src/schemas/profile.js";
import * as sync from "../src/schemas/sync.js";

interface Operation {
  operationId: string;
  method: RouteConfig["method"];
  path: string;
  summary: string;
  requiresSignIn?: boolean;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body of the 200 response. An operation without one answers 204. */
  response?: z.ZodType;
  errorCodes?: ErrorCode[];
}

export const OPERATIONS: Operation[] = [
  {
    operationId: "requestCode",
    method: "post",
    path: "/auth/code/request",
    summary: "Send a sign-in code, whether or not the account exists",
    body: auth.codeRequestSchema,
    errorCodes: ["rate_limited", "mail_failed"],
  },
  {
    operationId: "verifyCode",
    method: "post",
    path: "/auth/code/verify",
    summary: "Exchange a sign-in code for tokens, creating the account if needed",
    body: auth.codeVerificationSchema,
    response: auth.signInResponseSchema,
    errorCodes: ["code_incorrect", "code_expired", "too_many_attempts", "rate_limited"],
  },
  {
    operationId: "refreshTokens",
    method: "post",
    path: "/auth/refresh",
    summary: "Rotate the refresh token; the old one works until the new one is used",
    body: auth.refreshRequestSchema,
    response: auth.tokenPairSchema,
    errorCodes: ["refresh_token_invalid", "account_deleted"],
  },
  {
    operationId: "logOut",
    method: "post",
    path: "/auth/logout",
    summary: "End the session of a refresh token",
    body: auth.refreshRequestSchema,
  },
  {
    operationId: "getProfile",
    method: "get",
    path: "/profile",
    summary: "Get the profile",
    requiresSignIn: true,
    response: profileSchema,
  },
  {
    operationId: "updateProfile",
    method: "put",
    path: "/profile",
    summary: "Update the given fields of the profile",
    requiresSignIn: true,
    body: profileUpdateSchema,
    response: profileSchema,
    errorCodes: ["display_name_taken", "display_name_invalid", "display_name_blocked"],
  },
  {
    operationId: "deleteAccount",
    method: "delete",
    path: "/account",
    summary: "Delete the account and all of its data",
    requiresSignIn: true,
  },
  {
    operationId: "pushRecords",
    method: "post",
    path: "/sync/push",
    summary: "Store records; every record that is not rejected is acknowledged",
    requiresSignIn: true,
    body: sync.pushRequestSchema,
    response: sync.pushResponseSchema,
  },
  {
    operationId: "pullRecords",
    method: "get",
    path: "/sync/pull",
    summary: "Get the next page of stored copies, which replace acknowledged local copies",
    requiresSignIn: true,
    query: sync.pullQuerySchema,
    response: sync.pullResponseSchema,
  },
  {
    operationId: "getLeaderboard",
    method: "get",
    path: "/leaderboard",
    summary: "Get the top 100 and the caller's rank",
    requiresSignIn: true,
    query: leaderboardQuerySchema,
    response: leaderboardSchema,
  },
  {
    operationId: "getContentVersion",
    method: "get",
    path: "/content/version",
    summary: "Get the published content version",
    response: content.contentVersionSchema,
  },
  {
    operationId: "getContentDelta",
    method: "get",
    path: "/content/phrases",
    summary: "Get the phrases added, changed or removed after a version",
    query: content.contentQuerySchema,
    response: content.contentDeltaSchema,
  },
  {
    operationId: "getHealth",
    method: "get",
    path: "/health",
    summary: "Check that the database answers",
    response: z.object({ status: z.literal("ok") }).meta({ id: "Health" }),
  },
];

export function listErrorCodes(operation: Operation): ErrorCode[] {
  const codes = [...(operation.errorCodes ?? [])];
  if (operation.body) codes.push("malformed_request", "payload_too_large");
  if (operation.body || operation.query) codes.push("invalid_request");
  if (operation.requiresSignIn) {
    codes.push("access_token_invalid", "access_token_expired", "account_deleted");
  }
  return [...codes, "internal_error", "service_unavailable"];
}

function describeJson(schema: z.ZodType): { "application/json": { schema: z.ZodType } } {
  return { "application/json": { schema } };
}

function describeResponses(operation: Operation): Record<number, ResponseConfig> {
  const responses: Record<number, ResponseConfig> = operation.response
    ? { 200: { description: "Success.", content: describeJson(operation.response) } }
    : { 204: { description: "Success." } };
  const codes = listErrorCodes(operation);
  for (const status of new Set(codes.map((code) => ERRORS[code].status))) {
    responses[status] = {
      description: codes
        .filter((code) => ERRORS[code].status === status)
        .map((code) => `\`${code}\`: ${ERRORS[code].description}`)
        .join(" "),
      content: describeJson(errorResponseSchema),
      ...(status === 429 && {
        headers: { "Retry-After": { description: "Seconds.", schema: { type: "integer" } } },
      }),
    };
  }
  return responses;
}

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "accessToken", { type: "http", scheme: "bearer" });
  for (const operation of OPERATIONS) {
    const { operationId, method, path, summary, query, body } = operation;
    registry.registerPath({
      operationId,
      method,
      path,
      summary,
      security: operation.requiresSignIn ? [{ accessToken: [] }] : [],
      request: { query, body: body && { required: true, content: describeJson(body) } },
      responses: describeResponses(operation),
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Hou Lek API", version: "1.0.0" },
  });
}
