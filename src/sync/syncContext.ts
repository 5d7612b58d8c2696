import type { AuthSession } from "../api/authSession";
import type { ApiClient } from "../api/client";
import type { Database } from "../db/database";
import type { Clock } from "../platform/clock";

/** What one push or pull works with. */
export interface SyncContext {
  api: ApiClient;
  authSession: AuthSession;
  database: Database;
  clock: Clock;
  userId: string;
  /** Cancels the request in flight and all later ones. */
  signal?: AbortSignal;
}
