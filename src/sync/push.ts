import { hasErrorCode } from "../api/errors";
import type { PushRequest, PushResponse } from "../api/types";
import type { Sql } from "../db/database";
import { dequeueSettings, loadPendingSettings } from "../db/pendingSettings";
import { RECORD_TYPES, type RecordType } from "../db/syncedTables";
import { dequeueRows, loadQueuedRows, type QueuedRow } from "../db/syncQueue";
import type { SyncContext } from "./syncContext";

type Batch = { [Type in RecordType]: QueuedRow<Type>[] };

/** The server's limit for each list of a push. */
const MAX_LIST_LENGTH = 500;

async function loadBatch(sql: Sql, userId: string): Promise<Batch> {
  const loadRows = <Type extends RecordType>(type: Type): Promise<QueuedRow<Type>[]> =>
    loadQueuedRows(sql, userId, type, MAX_LIST_LENGTH);
  return {
    xpEvents: await loadRows("xpEvents"),
    reviewItems: await loadRows("reviewItems"),
    lessonProgress: await loadRows("lessonProgress"),
    achievements: await loadRows("achievements"),
    bookmarks: await loadRows("bookmarks"),
  };
}

function buildRequest(batch: Batch): PushRequest {
  return {
    xpEvents: batch.xpEvents.map(({ record }) => record),
    reviewItems: batch.reviewItems.map(({ record }) => record),
    lessonProgress: batch.lessonProgress.map(({ record }) => ({ ...record, status: "completed" })),
    achievements: batch.achievements.map(({ record }) => record),
    bookmarks: batch.bookmarks.map(({ record }) => ({
      ...record,
      isBookmarked: Boolean(record.isBookmarked),
    })),
  };
}

async function dequeueBatch(sql: Sql, batch: Batch, response: PushResponse): Promise<void> {
  for (const type of RECORD_TYPES) {
    const rejectedRecords = response.rejectedRecords.filter((record) => record.type === type);
    await dequeueRows(sql, type, batch[type], new Set(rejectedRecords.map(({ id }) => id)));
  }
}

async function pushRecords(context: SyncContext): Promise<void> {
  const { api, authSession, database, userId, signal } = context;
  let hasMore = true;
  while (hasMore) {
    const batch = await database.transact((sql) => loadBatch(sql, userId));
    const longestLength = Math.max(...RECORD_TYPES.map((type) => batch[type].length));
    if (longestLength === 0) return;
    const response = await authSession.sendAs(userId, (token) =>
      api.pushRecords(token, buildRequest(batch), signal),
    );
    await database.transact((sql) => dequeueBatch(sql, batch, response));
    hasMore = longestLength === MAX_LIST_LENGTH;
  }
}

async function pushSettings(context: SyncContext): Promise<void> {
  const { api, authSession, database, userId, signal } = context;
  const settings = await database.transact((sql) => loadPendingSettings(sql, userId));
  if (Object.keys(settings).length === 0) return;
  try {
    await authSession.sendAs(userId, (token) => api.updateProfile(token, settings, signal));
  } catch (error) {
    // A refused value would block every later sync. The next pull restores the server's value.
    if (!hasErrorCode(error, "invalid_request")) throw error;
  }
  await database.transact((sql) => dequeueSettings(sql, userId, settings));
}

/** Uploads the user's queue. A change leaves it only after the server has answered for it. */
export async function pushChanges(context: SyncContext): Promise<void> {
  await pushRecords(context);
  await pushSettings(context);
}
