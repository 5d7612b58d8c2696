import type { ReactElement } from "react";
import { Button } from "../components/Button";
import { Header } from "../components/Header";
import { ListenButton } from "../components/ListenButton";
import { PhraseList } from "../components/PhraseList";
import { Screen } from "../components/Screen";
import { StateMessage } from "../components/StateMessage";
import { COLORS } from "../constants/colors";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppSelector } from "../store/hooks";
import { selectBookmarkedPhrases } from "../store/selectors";

export function BookmarksScreen({ navigation }: ScreenProps<"Bookmarks">): ReactElement {
  const { translate } = useTranslator();
  const phrases = useAppSelector(selectBookmarkedPhrases);
  const title = translate("phrasebook.bookmarks");
  if (phrases.length === 0) {
    return (
      <Screen header={<Header title={title} />}>
        <StateMessage
          icon="bookmark-outline"
          color={COLORS.xp}
          title={translate("phrasebook.noBookmarksTitle")}
          message={translate("phrasebook.noBookmarksMessage")}
        >
          <Button
            variant="secondary"
            icon="search"
            label={translate("phrasebook.findPhrase")}
            onPress={() => navigation.navigate("Search")}
          />
        </StateMessage>
      </Screen>
    );
  }
  const heading = {
    id: "count",
    title: translate("common.phraseCount", { count: phrases.length }),
  };
  return (
    <Screen
      isScrollable={false}
      header={<Header title={title} action={<ListenButton title={title} phrases={phrases} />} />}
    >
      <PhraseList items={[heading, ...phrases]} />
    </Screen>
  );
}
