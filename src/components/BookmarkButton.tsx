import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { COLORS } from "../constants/colors";
import { useSave } from "../hooks/useSave";
import { useTranslator } from "../hooks/useTranslator";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { toggleBookmark } from "../store/progressThunks";
import { Pictogram } from "./Icon";
import { Touchable } from "./Touchable";

export function BookmarkButton({ phraseId }: { phraseId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const save = useSave();
  const { translate } = useTranslator();
  const isBookmarked = useAppSelector((state) => state.progress.bookmarkedIds.includes(phraseId));
  return (
    <Touchable
      aria-label={translate(isBookmarked ? "phrase.removeBookmark" : "phrase.addBookmark")}
      onPress={() => save(() => dispatch(toggleBookmark(phraseId)))}
      style={styles.button}
    >
      <Pictogram
        name={isBookmarked ? "bookmark" : "bookmark-outline"}
        size={24}
        color={isBookmarked ? COLORS.xp : COLORS.secondaryText}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
