import categories from "../../content/categories.json";
import manifest from "../../content/manifest.json";
import adjectivesVerbs from "../../content/phrases/adjectives-verbs.json";
import banking from "../../content/phrases/banking.json";
import clothing from "../../content/phrases/clothing.json";
import dailyLife from "../../content/phrases/daily-life.json";
import education from "../../content/phrases/education.json";
import emotions from "../../content/phrases/emotions.json";
import family from "../../content/phrases/family.json";
import food from "../../content/phrases/food.json";
import greetings from "../../content/phrases/greetings.json";
import health from "../../content/phrases/health.json";
import hobbies from "../../content/phrases/hobbies.json";
import housing from "../../content/phrases/housing.json";
import numbers from "../../content/phrases/numbers.json";
import shopping from "../../content/phrases/shopping.json";
import slang from "../../content/phrases/slang.json";
import technology from "../../content/phrases/technology.json";
import transport from "../../content/phrases/transport.json";
import travel from "../../content/phrases/travel.json";
import weatherTime from "../../content/phrases/weather-time.json";
import work from "../../content/phrases/work.json";
import type { ContentPack } from "../domain/content";

export const BUNDLED_PACK: ContentPack = {
  version: manifest.version,
  checksum: manifest.checksum,
  categories,
  phrases: [
    ...greetings,
    ...numbers,
    ...family,
    ...food,
    ...shopping,
    ...transport,
    ...weatherTime,
    ...health,
    ...emotions,
    ...dailyLife,
    ...work,
    ...housing,
    ...technology,
    ...banking,
    ...clothing,
    ...hobbies,
    ...education,
    ...adjectivesVerbs,
    ...slang,
    ...travel,
  ],
};
