/** Writes openapi.yaml and the app's API types. With --check, fails if either file is stale. */
import { readFile, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import generateTypes, { astToString } from "openapi-typescript";
import { format, resolveConfig } from "prettier";
import { stringify } from "yaml";
import { buildOpenApiDocument } from "./openApiDocument.js";

const NOTICE = "Generated from server/src/schemas by `npm --prefix server run api:generate`.";

const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });
const document = stringify(buildOpenApiDocument(), { aliasDuplicateObjects: false });
const types = astToString(await generateTypes(document));
const outputs = {
  "../openapi.yaml": `# ${NOTICE}\n${document}`,
  "../../src/api/generated/schema.ts": `// ${NOTICE}\n\n${types}`,
};

for (const [relativePath, source] of Object.entries(outputs)) {
  const filepath = fileURLToPath(new URL(relativePath, import.meta.url));
  const expected = await format(source, { ...(await resolveConfig(filepath)), filepath });
  if (!options.check) {
    await writeFile(filepath, expected);
  } else if ((await readFile(filepath, "utf8")) !== expected) {
    console.error(`${filepath} is stale. Run \`npm --prefix server run api:generate\`.`);
    process.exitCode = 1;
  }
}
