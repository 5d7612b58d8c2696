import type { Schema } from "yup";
import { ApiError, isServerErrorCode } from "./errors";
import { emptySchema, errorSchema } from "./responseSchemas";

interface FetchResult<Body> {
  data?: Body;
  error?: unknown;
  response: Response;
}

type Send<Body> = (signal: AbortSignal) => Promise<FetchResult<Body>>;

export const REQUEST_TIMEOUT_MS = 10_000;

/** The timeout also covers the download of the body. */
async function fetchWithTimeout<Body>(
  send: Send<Body>,
  cancelSignal?: AbortSignal,
): Promise<FetchResult<Body>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  cancelSignal?.addEventListener("abort", abortRequest);
  if (cancelSignal?.aborted) abortRequest();
  try {
    return await send(controller.signal);
  } catch (error) {
    // The name of an abort error differs between platforms; the signal is reliable.
    if (controller.signal.aborted) throw new ApiError("timeout");
    const { name, message } = error as Error;
    throw new ApiError(name === "SyntaxError" ? "unexpected_response" : "offline", message);
  } finally {
    clearTimeout(timer);
    cancelSignal?.removeEventListener("abort", abortRequest);
  }
}

function convertErrorResponse({ error, response }: FetchResult<unknown>): ApiError {
  const retryAfterSeconds = Number(response.headers.get("Retry-After")) || undefined;
  if (errorSchema.isValidSync(error, { strict: true }) && isServerErrorCode(error.code)) {
    return new ApiError(error.code, error.message, retryAfterSeconds);
  }
  const message = `The response with status ${response.status} is not one that the API defines.`;
  return new ApiError("unexpected_response", message, retryAfterSeconds);
}

/** Resolves to a body that matches `schema`, or rejects with an `ApiError`. */
export async function sendRequest<Body>(
  schema: Schema,
  send: Send<Body>,
  cancelSignal?: AbortSignal,
): Promise<Body> {
  const result = await fetchWithTimeout(send, cancelSignal);
  const expectedStatus = schema === emptySchema ? 204 : 200;
  const isExpected =
    result.response.status === expectedStatus && schema.isValidSync(result.data, { strict: true });
  if (!isExpected) throw convertErrorResponse(result);
  return result.data as Body;
}
