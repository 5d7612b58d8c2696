import { useRef, useState } from "react";
import { ApiError } from "../api/errors";
import { en } from "../i18n/en";
import type { Messages } from "../i18n/messages";
import type { Translator } from "../i18n/translator";
import { useTranslator } from "./useTranslator";

interface RequestState {
  isPending: boolean;
  /** The last failure, in the learner's language. */
  errorMessage: string | undefined;
  /** Ignores a call made while another is pending. Never rejects. */
  sendRequest(request: () => Promise<unknown>): Promise<void>;
  clearError(): void;
}

function hasMessage(code: string): code is keyof Messages["apiError"] {
  return code in en.apiError;
}

function describeError(error: unknown, { translate }: Translator): string {
  if (!(error instanceof ApiError) || !hasMessage(error.code)) return translate("apiError.unknown");
  const retryMinutes = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
  return translate(`apiError.${error.code}`, { count: retryMinutes });
}

/** Tracks a server request that the learner waits for. */
export function useRequest(): RequestState {
  const translator = useTranslator();
  const isInFlight = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendRequest(request: () => Promise<unknown>): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      await request();
    } catch (error) {
      setErrorMessage(describeError(error, translator));
    } finally {
      isInFlight.current = false;
      setIsPending(false);
    }
  }

  return { isPending, errorMessage, sendRequest, clearError: () => setErrorMessage(undefined) };
}
