import { LANGUAGES } from "../../src/domain/content";
import { startApiServer, type ApiServer } from "../support/apiServer";
import { expect, test as baseTest } from "../support/fixtures";
import {
  completeFirstLesson,
  getLessonRow,
  openCategory,
  startAsGuest,
} from "../support/lessonActions";
import { FIRST_CATEGORY, FIRST_LESSON, LIBRARY } from "../support/library";
import { getPhraseRow, goBack } from "../support/navigationActions";

/** Publishing cannot be undone, so this file does not use the worker's server. */
const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
  async server({}, provide) {
    const server = await startApiServer();
    await provide(server);
    await server.stopServer();
  },
});

const DIGITS = [
  ["一", "jat1"],
  ["二", "ji6"],
  ["三", "saam1"],
  ["四", "sei3"],
  ["五", "ng5"],
  ["六", "luk6"],
  ["七", "cat1"],
  ["八", "baat3"],
  ["九", "gau2"],
  ["十", "sap6"],
];
const NEW_PHRASES = DIGITS.map(([digit, syllable], index) => ({
  hanzi: `${digit}號閘口見`,
  jyutping: `${syllable} hou6 zaap6 hau2 gin3`,
  text: `See you at gate ${index + 1}`,
  order: index,
}));

function localizeText(text: string) {
  return Object.fromEntries(LANGUAGES.map((language) => [language, text]));
}

async function publishDraft(server: ApiServer) {
  const [{ version }] = await server.queryRows("SELECT publish_content() AS version");
  return version;
}

async function publishFirstLessonTitle(server: ApiServer, title: string) {
  await server.queryRows(
    "UPDATE draft_categories SET lesson_titles = jsonb_set(lesson_titles, '{0}', $2) WHERE id = $1",
    [FIRST_CATEGORY.id, localizeText(title)],
  );
  return publishDraft(server);
}

async function publishNewLesson(server: ApiServer) {
  await server.queryRows(
    "UPDATE draft_categories SET lesson_titles = lesson_titles || $2 WHERE id = $1",
    [FIRST_CATEGORY.id, localizeText("Meeting up")],
  );
  for (const { hanzi, jyutping, text, order } of NEW_PHRASES) {
    await server.queryRows(
      `INSERT INTO draft_phrases
         (id, category_id, lesson_index, phrase_order, hanzi, jyutping, translations)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [
        `gate-${order}`,
        FIRST_CATEGORY.id,
        FIRST_CATEGORY.lessons.length,
        order,
        hanzi,
        jyutping,
        localizeText(text),
      ],
    );
  }
  return publishDraft(server);
}

test("acceptance check 12: ten published phrases appear, and progress stays", async ({
  device,
  server,
}) => {
  // Two corrections make the installed pack a downloaded one: version 3 over a bundled version 1.
  await publishFirstLessonTitle(server, "First correction");
  await publishFirstLessonTitle(server, "Second correction");
  await startAsGuest(device);
  await expect(device.getByText("Second correction")).toBeVisible();
  await completeFirstLesson(device);

  expect(await publishNewLesson(server)).toBe(LIBRARY.version + 3);
  await device.launchApp({ days: 1 });
  await openCategory(device);
  const count = FIRST_LESSON.phrases.length;
  const total = FIRST_CATEGORY.phraseCount + NEW_PHRASES.length;
  await expect(device.getMessage("categories.learnedCount", { count, total })).toBeVisible();
  await expect(getLessonRow(device, FIRST_CATEGORY.lessons.length + 1)).toContainText("Meeting up");

  await device.tapButton("categories.browse");
  await device.waitForIdle();
  await device.scrollTo("end");
  for (const phrase of NEW_PHRASES.toReversed()) {
    await getPhraseRow(device, phrase).scrollIntoViewIfNeeded();
    await expect(getPhraseRow(device, phrase)).toContainText(phrase.text);
  }

  await goBack(device);
  await goBack(device);
  await expect(device.getValue("stats.totalXp", 25)).toBeVisible();
  await expect(device.getMessage("home.dueCount", { count })).toBeVisible();
});
