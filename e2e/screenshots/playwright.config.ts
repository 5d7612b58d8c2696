import { defineConfig } from "@playwright/test";
import { LANGUAGES, type Language } from "../../src/domain/content";
import { BASE_CONFIG } from "../support/baseConfig";

const PHONE = { width: 390, height: 844, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, safeAreaInsets: { top: 20, bottom: 0 } };
const TABLET = { width: 820, height: 1180, safeAreaInsets: { top: 24, bottom: 20 } };

/** The project's name is also its directory under screenshots/. */
function createProject({ safeAreaInsets, ...viewport }: typeof PHONE, locale: Language) {
  return {
    name: `${viewport.width}x${viewport.height}-${locale}`,
    use: { viewport, locale, safeAreaInsets },
  };
}

export default defineConfig(BASE_CONFIG, {
  outputDir: "../../test-results/screenshots",
  use: { deviceScaleFactor: 1.5, contextOptions: { reducedMotion: "reduce" } },
  projects: [
    ...LANGUAGES.map((language) => createProject(PHONE, language)),
    createProject(SMALL_PHONE, "pt"),
    createProject(TABLET, "pt"),
  ],
});
