import { z } from "zod";

export const ERRORS = {
  malformed_request: { status: 400, description: "The body is not readable as JSON." },
  code_incorrect: { status: 401, description: "The sign-in code is wrong." },
  code_expired: {
    status: 401,
    description: "The sign-in code has expired, has been used or was never requested.",
  },
  too_many_attempts: {
    status: 401,
    description: "The sign-in code is locked after five wrong attempts. Request a new one.",
  },
  access_token_invalid: {
    status: 401,
    description: "The access token is missing or malformed, or its session has ended.",
  },
  access_token_expired: { status: 401, description: "The access token has expired." },
  refresh_token_invalid: {
    status: 401,
    description: "The refresh token is unknown, superseded or expired. Sign in again.",
  },
  account_deleted: { status: 401, description: "The account of this token has been deleted." },
  not_found: { status: 404, description: "No route has this method and path." },
  display_name_taken: { status: 409, description: "Another user has this displayName." },
  payload_too_large: { status: 413, description: "The body exceeds the size limit." },
  invalid_request: { status: 422, description: "A field is invalid. The message names it." },
  display_name_invalid: {
    status: 422,
    description: "displayName must be 3 to 20 letters, digits, spaces, _ or -.",
  },
  display_name_blocked: { status: 422, description: "displayName contains a blocked term." },
  rate_limited: { status: 429, description: "Too many requests. Retry-After gives the delay." },
  internal_error: { status: 500, description: "The server failed unexpectedly." },
  mail_failed: { status: 502, description: "The SMTP server did not accept the message." },
  service_unavailable: { status: 503, description: "The database is unavailable. Retry later." },
} as const;

export type ErrorCode = keyof typeof ERRORS;

const errorCodeSchema = z.enum(Object.keys(ERRORS) as ErrorCode[]).meta({ id: "ErrorCode" });

export const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: "ErrorResponse" });
