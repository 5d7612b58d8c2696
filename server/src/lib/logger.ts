import { pino, type DestinationStream, type Logger } from "pino";

/** Keeps only fields that hold no request data: `detail` of a pg error quotes the failing row. */
export function serializeError(error: Error & { code?: string }): object {
  return { message: error.message, code: error.code, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
