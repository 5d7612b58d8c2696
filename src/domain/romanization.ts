import { convertToYale } from "./jyutping";
import type { Romanization } from "./settings";

/** Hidden romanization is Jyutping wherever it is revealed or has to be shown. */
export function romanizeJyutping(jyutping: string, romanization: Romanization): string {
  return romanization === "yale" ? convertToYale(jyutping) : jyutping;
}
