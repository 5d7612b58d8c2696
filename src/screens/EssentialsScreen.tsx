import type { ReactElement } from "react";
import { Header } from "../components/Header";
import { ListenButton } from "../components/ListenButton";
import { PhraseList } from "../components/PhraseList";
import { Screen } from "../components/Screen";
import { useTranslator } from "../hooks/useTranslator";
import { useAppSelector } from "../store/hooks";
import { selectEssentialPhrases, selectLibrary } from "../store/selectors";

export function EssentialsScreen(): ReactElement {
  const { language, translate } = useTranslator();
  const { categories } = useAppSelector(selectLibrary);
  const phrases = useAppSelector(selectEssentialPhrases);
  const title = translate("phrasebook.essentials");
  const items = categories.flatMap(({ id, names }) => {
    const categoryPhrases = phrases.filter((phrase) => phrase.categoryId === id);
    return categoryPhrases.length > 0 ? [{ id, title: names[language] }, ...categoryPhrases] : [];
  });
  return (
    <Screen
      isScrollable={false}
      header={<Header title={title} action={<ListenButton title={title} phrases={phrases} />} />}
    >
      <PhraseList items={items} />
    </Screen>
  );
}
