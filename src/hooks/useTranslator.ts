import { createSelector } from "@reduxjs/toolkit";
import { createTranslator, type Translator } from "../i18n/translator";
import { useAppSelector } from "../store/hooks";
import { selectLanguage } from "../store/selectors";

const selectTranslator = createSelector([selectLanguage], createTranslator);

export function useTranslator(): Translator {
  return useAppSelector(selectTranslator);
}
