import type { ServerErrorCode } from "./types";

export type ApiErrorCode = ServerErrorCode | "offline" | "timeout" | "unexpected_response";

/** A record, so that the compiler reports a code that the server adds or removes. */
const SERVER_ERROR_CODES: Record<ServerErrorCode, true> = {
  malformed_request: true,
  code_incorrect: true,
  code_expired: true,
  too_many_attempts: true,
  access_token_invalid: true,
  access_token_expired: true,
  refresh_token_invalid: true,
  account_deleted: true,
  not_found: true,
  display_name_taken: true,
  payload_too_large: true,
  invalid_request: true,
  display_name_invalid: true,
  display_name_blocked: true,
  rate_limited: true,
  internal_error: true,
  mail_failed: true,
  service_unavailable: true,
};

/** Screens translate `code`; `message` is for developers. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, message: string = code, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function isServerErrorCode(code: string): code is ServerErrorCode {
  return Object.keys(SERVER_ERROR_CODES).includes(code);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
