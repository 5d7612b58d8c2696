import type { Phrase } from "../domain/content";
import { romanizeJyutping } from "../domain/romanization";
import { useAppSelector } from "../store/hooks";
import { selectRomanization } from "../store/selectors";
import { useTranslator } from "./useTranslator";

/** Returns the usage note of `phrase`, with its Jyutping in the learner's romanization. */
export function usePhraseNote(phrase: Phrase): string | undefined {
  const { language } = useTranslator();
  const romanization = useAppSelector(selectRomanization);
  return phrase.note && romanizeJyutping(phrase.note[language], romanization);
}
