import { beforeEach, describe, expect, test } from "vitest";
import { importPack } from "../src/lib/content/importPack.js";
import { runInTransaction } from "../src/lib/database.js";
import { buildPack, computeChecksum, localize } from "./helpers/pack.js";
import { useTestServer } from "./helpers/testServer.js";

const { api, pool } = await useTestServer();
const pack = buildPack();

const getDelta = async (since?: number) =>
  (await api.get("/content/phrases").query({ since }).expect(200)).body;
const publish = async () =>
  (await pool.query("SELECT publish_content() AS version")).rows[0].version;
const editPhrase = (assignments: string) =>
  pool.query(`UPDATE draft_phrases SET ${assignments} WHERE id = 'food-0001'`);
const removePhrase = (id: string) => pool.query("DELETE FROM draft_phrases WHERE id = $1", [id]);
const addPhrase = (id: string, order: number, hanzi = "搭𨋢", jyutping = "daap3 lip1") =>
  pool.query(
    `INSERT INTO draft_phrases (id, category_id, lesson_index, phrase_order, hanzi, jyutping, translations)
     VALUES ($1, 'food', 0, $2, $3, $4, $5)`,
    [id, order, hanzi, jyutping, localize("Take the lift")],
  );

test("an empty library is version 0", async () => {
  expect((await api.get("/content/version")).body).toEqual({
    version: 0,
    checksum: computeChecksum([]),
  });
});

describe("with a published pack", () => {
  beforeEach(async () => void (await importPack(pool, pack)));

  test("the full download is the pack", async () => {
    expect(await getDelta()).toEqual({
      version: 1,
      checksum: pack.manifest.checksum,
      categories: pack.categories,
      phrases: pack.phrases,
      removedPhraseIds: [],
    });
  });

  test("drafts are never served", async () => {
    const before = await getDelta();
    await addPhrase("food-0007", 6);
    await editPhrase("hanzi = '多謝', jyutping = 'do1 ze6'");
    await removePhrase("food-0002");
    await pool.query("UPDATE draft_categories SET icon = 'rice'");
    expect(await getDelta()).toEqual(before);
  });

  test("a delta has the added, changed and removed phrases and the new checksum", async () => {
    await addPhrase("food-0007", 6);
    await addPhrase("food-0008", 7, "開OT", "hoi1 ou1-ti1");
    await editPhrase("hanzi = '多謝', jyutping = 'do1 ze6'");
    await removePhrase("food-0002");
    expect(await publish()).toBe(2);

    const checksum = computeChecksum((await getDelta(0)).phrases);
    expect(await getDelta(1)).toMatchObject({
      version: 2,
      checksum,
      categories: [{ phraseCount: 7 }],
      phrases: [
        { id: "food-0001", hanzi: "多謝", contentVersion: 2 },
        { id: "food-0007" },
        { id: "food-0008" },
      ],
      removedPhraseIds: ["food-0002"],
    });
    expect((await api.get("/content/version")).body).toEqual({ version: 2, checksum });
  });

  test("a delta spans skipped versions", async () => {
    await removePhrase("food-0002");
    await publish();
    await addPhrase("food-0007", 6);
    await publish();
    expect(await getDelta(1)).toMatchObject({
      phrases: [{ id: "food-0007" }],
      removedPhraseIds: ["food-0002"],
    });
    expect(await getDelta(2)).toMatchObject({
      phrases: [{ id: "food-0007" }],
      removedPhraseIds: [],
    });
    expect(await getDelta(3)).toMatchObject({ phrases: [], removedPhraseIds: [] });
  });

  test("a change to a category alone is a new version", async () => {
    await pool.query("UPDATE draft_categories SET icon = 'rice'");
    await publish();
    expect(await getDelta(1)).toMatchObject({
      version: 2,
      categories: [{ icon: "rice" }],
      phrases: [],
    });
  });

  test("a removed phrase can be restored", async () => {
    await removePhrase("food-0002");
    await publish();
    await addPhrase("food-0002", 1, "唔該", "m4 goi1");
    await publish();
    expect(await getDelta(1)).toMatchObject({
      phrases: [{ id: "food-0002" }],
      removedPhraseIds: [],
    });
  });

  test("the id of a removed phrase cannot name another phrase", async () => {
    await removePhrase("food-0002");
    await publish();
    await expect(addPhrase("food-0002", 1)).rejects.toThrow("cannot be reused");
  });

  test.each([
    ["jyutping = 'm4'", "phrase food-0001: jyutping has 1 tokens but hanzi needs 2"],
    ["jyutping = 'm4 goi'", 'invalid syllable "goi"'],
    ["jyutping = 'yat1 goi1'", 'invalid syllable "yat1"'],
    ["hanzi = '唔(該)'", "no digits, blanks, brackets or slashes"],
    ["hanzi = ''", "1 to 16 characters"],
    ["translations = translations - 'ko' - 'pt'", "translations has no text for ko, pt"],
    [`translations = translations || '{"ja": " "}'`, "translations has no text for ja"],
    [`translations = translations || '{"fr": "Merci"}'`, "unknown language"],
    [`note = '{"en": "Polite"}'`, "note has no text for zh-Hant"],
    ["is_slang = true", "slang needs a note"],
    ["id = 'Food 1'", "id must be"],
    ["phrase_order = 1", "phrase_order_is_unique_in_lesson"],
    ["category_id = 'drinks'", "category_id"],
  ])("the edit %s is rejected", async (assignments, message) => {
    await expect(editPhrase(assignments)).rejects.toThrow(message);
  });

  test("a lesson title needs every language", async () => {
    const edit = pool.query(
      `UPDATE draft_categories SET lesson_titles = lesson_titles || '{"en": "Dim sum"}'`,
    );
    await expect(edit).rejects.toThrow("category food: lesson_titles[1] has no text for zh-Hant");
  });

  test("an unchanged draft is not published", async () => {
    await expect(publish()).rejects.toThrow("no changes");
  });

  test("a lesson without a title is not published", async () => {
    await editPhrase("lesson_index = 1");
    await expect(publish()).rejects.toThrow("lesson 1 of food: it has no entry");
  });

  test("a lesson too short for a quiz is not published", async () => {
    await removePhrase("food-0001");
    await removePhrase("food-0002");
    await expect(publish()).rejects.toThrow("lesson 0 of food: it has 4 phrases");
  });

  test("a role with the editor's grants publishes, and cannot read users", async () => {
    const session = runInTransaction(pool, async (client) => {
      await client.query(`
        CREATE ROLE hou_lek_test_editor;
        GRANT SELECT, INSERT, UPDATE, DELETE ON draft_phrases, draft_categories TO hou_lek_test_editor;
        GRANT SELECT ON draft_changes, published_phrases, published_categories, content_versions
          TO hou_lek_test_editor;
        GRANT EXECUTE ON FUNCTION publish_content() TO hou_lek_test_editor;
        SET LOCAL ROLE hou_lek_test_editor;
        UPDATE draft_phrases SET is_essential = true;
        SELECT publish_content()`);
      await client.query("SELECT FROM users");
    });
    await expect(session).rejects.toThrow("permission denied for table users");
  });
});
