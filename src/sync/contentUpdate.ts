import type { ContentDelta } from "../api/types";
import { loadContentPack, replaceContentPack } from "../db/content";
import { enrollPhrasesForAllUsers } from "../db/enrollPhrases";
import { buildChecksumInput, type ContentPack, type Phrase } from "../domain/content";
import type { Services } from "../platform/services";

type ContentServices = Pick<Services, "api" | "database" | "clock" | "computeSha256">;

function applyDelta(installedPhrases: Phrase[], delta: ContentDelta): ContentPack {
  const phrasesById = new Map(installedPhrases.map((phrase) => [phrase.id, phrase]));
  for (const id of delta.removedPhraseIds) phrasesById.delete(id);
  for (const phrase of delta.phrases) phrasesById.set(phrase.id, phrase);
  const { version, checksum, categories } = delta;
  return { version, checksum, categories, phrases: [...phrasesById.values()] };
}

/** Returns null if the result does not match the checksum. `base` null requests every phrase. */
async function downloadPack(
  { api, computeSha256 }: ContentServices,
  base: ContentPack | null,
): Promise<ContentPack | null> {
  const pack = applyDelta(base?.phrases ?? [], await api.getContentDelta(base?.version ?? 0));
  const checksum = await computeSha256(buildChecksumInput(pack.phrases));
  return checksum === pack.checksum ? pack : null;
}

/**
 * Installs the published pack if it is newer than `installedVersion`, and returns it; otherwise
 * returns null. On any failure it rejects and leaves the installed pack as it was.
 */
export async function installPublishedPack(
  services: ContentServices,
  installedVersion: number,
): Promise<ContentPack | null> {
  const { api, database, clock } = services;
  const { version } = await api.getContentVersion();
  if (version <= installedVersion) return null;

  const installedPack = await database.transact(loadContentPack);
  const pack =
    (await downloadPack(services, installedPack)) ?? (await downloadPack(services, null));
  if (!pack) throw new Error(`The phrases of version ${version} do not match its checksum.`);
  if (pack.version <= installedVersion) return null;

  await database.transact(async (sql) => {
    await replaceContentPack(sql, pack);
    await enrollPhrasesForAllUsers(sql, clock.getMoment());
  });
  return pack;
}
