import type { Fetch } from "../src/api/client";
import type { ServerErrorCode } from "../src/api/types";

export interface Faults {
  /** The other switches apply only to requests whose path and query match. */
  pathPattern: RegExp;
  isOffline: boolean;
  /** The wait before the request reaches the API. */
  delayMs: number;
  /** Answers with this error, without reaching the API. Without `code`, the body is HTML. */
  failure: { status: number; code?: ServerErrorCode; retryAfterSeconds?: number } | null;
  /** Answers 200 with HTML, without reaching the API. */
  isCaptivePortal: boolean;
  /** The API handles the request, and the connection drops before the response. */
  isResponseLost: boolean;
  /** The response has only the first half of its body. */
  isResponseTruncated: boolean;
  /** Runs after the API has handled the request. The response waits for it. */
  beforeResponse: ((request: Request) => unknown) | null;
}

export const NO_FAULTS: Faults = {
  pathPattern: /./,
  isOffline: false,
  delayMs: 0,
  failure: null,
  isCaptivePortal: false,
  isResponseLost: false,
  isResponseTruncated: false,
  beforeResponse: null,
};

function createHtmlResponse(status: number) {
  const headers = { "Content-Type": "text/html" };
  return new Response("<html><body>Accept the terms to go online</body></html>", {
    status,
    headers,
  });
}

function createFailureResponse({
  status,
  code,
  retryAfterSeconds,
}: NonNullable<Faults["failure"]>) {
  if (!code) return createHtmlResponse(status);
  const headers = retryAfterSeconds ? { "Retry-After": String(retryAfterSeconds) } : undefined;
  return new Response(JSON.stringify({ code, message: "Injected failure." }), { status, headers });
}

async function sendWithFaults(send: Fetch, request: Request, faults: Faults) {
  if (faults.isOffline) throw new TypeError("Network request failed");
  if (faults.delayMs > 0) {
    await new Promise((resolve) => {
      const timer = setTimeout(resolve, faults.delayMs);
      request.signal.addEventListener("abort", () => clearTimeout(timer));
    });
  }
  if (faults.isCaptivePortal) return createHtmlResponse(200);
  if (faults.failure) return createFailureResponse(faults.failure);
  const response = await send(request);
  await faults.beforeResponse?.(request);
  if (faults.isResponseLost) throw new TypeError("Network request failed");
  if (!faults.isResponseTruncated || response.status === 204) return response;
  const body = await response.text();
  return new Response(body.slice(0, body.length / 2), { status: response.status });
}

/** Wraps `send` in a connection with fault switches. `requests` lists "METHOD /path?query". */
export function createFaultInjector(send: Fetch) {
  const faults = { ...NO_FAULTS };
  const requests: string[] = [];

  const fetch: Fetch = (request) =>
    new Promise((resolve, reject) => {
      const rejectAborted = () => reject(new Error("The request was aborted."));
      if (request.signal.aborted) return rejectAborted();
      request.signal.addEventListener("abort", rejectAborted);
      const { pathname, search } = new URL(request.url);
      requests.push(`${request.method} ${pathname}${search}`);
      const activeFaults = faults.pathPattern.test(pathname + search) ? { ...faults } : NO_FAULTS;
      sendWithFaults(send, request, activeFaults).then(resolve, reject);
    });

  return { fetch, faults, requests };
}
