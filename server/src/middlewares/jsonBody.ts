import express, { type RequestHandler } from "express";
import { ApiError } from "../lib/apiError.js";

function createJsonParser(limit: number): RequestHandler {
  const parseJson = express.json({ limit });
  return (request, response, next) => {
    parseJson(request, response, (error?: { type?: string }) => {
      if (!error) return next();
      next(
        error.type === "entity.too.large"
          ? new ApiError("payload_too_large", `body: exceeds the limit of ${limit} bytes`)
          : new ApiError("malformed_request", "body: is not a JSON object in UTF-8"),
      );
    });
  };
}

export const parseSmallBody = createJsonParser(4 * 1024);

/** Five full lists with ids of the maximum length take about 400 kB. */
export const parsePushBody = createJsonParser(1024 * 1024);
