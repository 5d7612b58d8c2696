// Usage: npm run content:check [-- <categoryId>...]
import { readFileSync } from "node:fs";

import { create } from "fontkit";
import type { Font } from "fontkit";

import { checkContent, filterProblems } from "./checkContent";
import { loadContent } from "./loadContent";
import { formatProblem } from "./problem";

const fontPath = require.resolve("@expo-google-fonts/noto-sans-hk/500Medium/NotoSansHK_500Medium.ttf");
const font = create(readFileSync(fontPath)) as Font;
const fontCharacters = new Set(font.characterSet.map((code) => String.fromCodePoint(code)));

const content = loadContent();
const problems = filterProblems(checkContent(content, fontCharacters), process.argv.slice(2), content);
for (const problem of problems) console.log(formatProblem(problem));
console.log(`${content.phrases.length} phrases checked, ${problems.length} problems reported.`);
process.exitCode = problems.length > 0 ? 1 : 0;
