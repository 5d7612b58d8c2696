import { ERRORS, type ErrorCode } from "../schemas/error.js";

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code].description,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}
