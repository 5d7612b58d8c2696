// Usage: npm run content:manifest [-- <version>]
import { CONTENT_DIRECTORY } from "./loadContent";
import { refreshManifest } from "./manifest";

const versionArgument = process.argv.at(2);
const version = versionArgument === undefined ? undefined : Number(versionArgument);
const manifest = refreshManifest(CONTENT_DIRECTORY, new Date(), version);
console.log(`Version ${manifest.version}: ${manifest.phraseCount} phrases, ${manifest.checksum}`);
