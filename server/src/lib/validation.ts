import type { z } from "zod";
import { ApiError } from "./apiError.js";

const MAX_MESSAGE_LENGTH = 500;

export function describeIssues(error: z.ZodError, rootName: string): string {
  return error.issues
    .map((issue) => `${issue.path.join(".") || rootName}: ${issue.message}`)
    .join("; ")
    .slice(0, MAX_MESSAGE_LENGTH);
}

/** Parses a request body or query, or throws `invalid_request` with the names of the fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError("invalid_request", describeIssues(result.error, "body"));
  return result.data;
}
