import type { ErrorRequestHandler, RequestHandler } from "express";
import { ApiError } from "../lib/apiError.js";
import { isDatabaseUnavailable } from "../lib/database.js";
import { ERRORS } from "../schemas/error.js";

export const rejectUnknownRoute: RequestHandler = () => {
  throw new ApiError("not_found");
};

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  return new ApiError(isDatabaseUnavailable(error) ? "service_unavailable" : "internal_error");
}

export const handleError: ErrorRequestHandler = (error: Error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const { code, message, headers } = toApiError(error);
  const { status } = ERRORS[code];
  // The request logger adds `err` to its line.
  if (status >= 500) response.err = error;
  response.status(status).set(headers).json({ code, message });
};
