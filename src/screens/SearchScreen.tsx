import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from "react";
import { useStore } from "react-redux";
import { BackButton, HeaderRow } from "../components/Header";
import { PhraseList, type PhraseListItem } from "../components/PhraseList";
import { Screen } from "../components/Screen";
import { StateMessage } from "../components/StateMessage";
import { COLORS } from "../constants/colors";
import { TRANSITION_DURATION_MS } from "../constants/layout";
import { searchPhrases } from "../domain/search";
import { useSave } from "../hooks/useSave";
import { useTranslator } from "../hooks/useTranslator";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { selectSearchIndex } from "../store/selectors";
import { addRecentSearch } from "../store/settingsThunks";
import type { RootState } from "../store/store";
import { RecentSearches } from "./search/RecentSearches";
import { SearchField } from "./search/SearchField";

export function SearchScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const save = useSave();
  const { translate } = useTranslator();
  const [inputText, setInputText] = useState("");
  const query = useDeferredValue(inputText).trim();

  // Builds the cached index after the screen has slid in, and usually before the first keystroke.
  useEffect(() => {
    const timer = setTimeout(() => selectSearchIndex(store.getState()), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [store]);

  const searchIndex = useAppSelector((state) => (query ? selectSearchIndex(state) : null));
  const items = useMemo<PhraseListItem[]>(() => {
    const phrases = searchIndex ? searchPhrases(searchIndex, query) : [];
    const heading = {
      id: "count",
      title: translate("common.phraseCount", { count: phrases.length }),
    };
    return phrases.length > 0 ? [heading, ...phrases] : [];
  }, [query, searchIndex, translate]);

  const recordQuery = useCallback(() => {
    if (query) void save(() => dispatch(addRecentSearch(query)));
  }, [dispatch, query, save]);

  return (
    <Screen
      isScrollable={items.length === 0}
      header={
        <HeaderRow>
          <BackButton />
          <SearchField value={inputText} onChangeText={setInputText} onSubmit={recordQuery} />
        </HeaderRow>
      }
    >
      {query === "" && <RecentSearches onSelect={setInputText} />}
      {query !== "" && items.length === 0 && (
        <StateMessage
          icon="magnify-close"
          color={COLORS.information}
          title={translate("search.noResultsTitle")}
          message={translate("search.noResultsMessage")}
        />
      )}
      {items.length > 0 && <PhraseList items={items} scrollKey={query} onUsePhrase={recordQuery} />}
    </Screen>
  );
}
