import type { z } from "zod";
import type { ServerErrorCode } from "../../src/api/types";

/** A route throws this to answer with an error body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ServerErrorCode,
  ) {
    super(code);
  }
}

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal(422, "invalid_request");
  return result.data;
}
