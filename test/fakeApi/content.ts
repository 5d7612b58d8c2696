import type { ContentDelta } from "../../src/api/types";
import type { ContentPack } from "../../src/domain/content";
import { createNextPack, type ContentChanges } from "../testPack";

export function createContentStore(initialPack: ContentPack) {
  let pack = initialPack;
  const removals: { id: string; version: number }[] = [];

  return {
    getVersion: () => ({ version: pack.version, checksum: pack.checksum }),

    getDelta: (since: number): ContentDelta => ({
      ...pack,
      phrases: pack.phrases.filter((phrase) => phrase.contentVersion > since),
      removedPhraseIds: removals.filter(({ version }) => version > since).map(({ id }) => id),
    }),

    publishContent(changes: ContentChanges) {
      pack = createNextPack(pack, changes);
      removals.push(
        ...(changes.removedPhraseIds ?? []).map((id) => ({ id, version: pack.version })),
      );
    },
  };
}
