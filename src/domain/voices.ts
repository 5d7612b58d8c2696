export interface Voice {
  identifier: string;
  name: string;
  /** A BCP 47 tag, as the speech engine reports it. */
  language: string;
  quality: string;
}

/** In order of preference. Other `zh` tags are Mandarin. */
const CANTONESE_TAG_PATTERNS = [/^zh-hk(-|$)/, /^yue(-|$)/, /^zh-(yue|hant-hk)(-|$)/];

function normalizeTag(tag: string): string {
  return tag.toLowerCase().replaceAll("_", "-");
}

function getTagRank(voice: Voice): number {
  const tag = normalizeTag(voice.language);
  return CANTONESE_TAG_PATTERNS.findIndex((pattern) => pattern.test(tag));
}

/** Network voices fail offline, and premium Cantonese voices are broken on some iOS versions. */
function isUnreliable({ identifier }: Voice): boolean {
  return identifier.endsWith("-network") || identifier.includes(".premium.");
}

function isPreferred({ identifier, quality }: Voice): boolean {
  return identifier.endsWith("-local") || quality === "Enhanced";
}

/** Returns the Cantonese voices among `voices`, best first. */
export function rankCantoneseVoices(voices: Voice[]): Voice[] {
  return voices
    .filter((voice) => getTagRank(voice) >= 0)
    .sort(
      (a, b) =>
        Number(isUnreliable(a)) - Number(isUnreliable(b)) ||
        getTagRank(a) - getTagRank(b) ||
        Number(isPreferred(b)) - Number(isPreferred(a)) ||
        (a.identifier < b.identifier ? -1 : 1),
    );
}

/** Android parses the bare tag `yue` only; with `yue-HK` it falls back to the device locale. */
export function getUtteranceLanguage(voice: Voice): string | undefined {
  return normalizeTag(voice.language).startsWith("yue") ? "yue" : undefined;
}

export const VOICE_SAMPLE = { hanzi: "歡迎嚟香港", jyutping: "fun1 jing4 lai4 hoeng1 gong2" };
