import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../components/AppText";
import { Button } from "../components/Button";
import { Header } from "../components/Header";
import { toPictogramName } from "../components/Icon";
import { LinkCard } from "../components/LinkCard";
import { MissingContent } from "../components/MissingContent";
import { PhraseCard } from "../components/PhraseCard";
import { Screen } from "../components/Screen";
import { getCategoryStyle } from "../constants/categoryStyles";
import { COLORS } from "../constants/colors";
import type { PhraseColumn } from "../domain/jyutping";
import { findCategory } from "../domain/library";
import { useLessonLabels } from "../hooks/useLessonLabels";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { selectLibrary } from "../store/selectors";
import { speakCantonese } from "../store/voiceThunks";
import { CharacterSheet } from "./phraseDetail/CharacterSheet";
import { ReviewStatus } from "./phraseDetail/ReviewStatus";

export function PhraseDetailScreen({
  navigation,
  route,
}: ScreenProps<"PhraseDetail">): ReactElement {
  const { phraseId } = route.params;
  const dispatch = useAppDispatch();
  const { translate } = useTranslator();
  const getLessonLabels = useLessonLabels();
  const library = useAppSelector(selectLibrary);
  const [selectedColumn, setSelectedColumn] = useState<PhraseColumn | null>(null);
  const phrase = library.phrasesById[phraseId];
  const category = phrase && findCategory(library, phrase.categoryId);
  if (!phrase || !category) return <MissingContent />;

  const { categoryName, numberLabel, title } = getLessonLabels(phrase);

  function selectColumn(column: PhraseColumn): void {
    setSelectedColumn(column);
    void dispatch(speakCantonese(column.text));
  }

  return (
    <Screen
      header={<Header title={translate("phraseDetail.title")} />}
      footer={
        <Button
          icon="maximize-2"
          label={translate("phraseDetail.show")}
          onPress={() => navigation.navigate("ShowPhrase", { phraseId })}
        />
      }
    >
      <PhraseCard phrase={phrase} caption={categoryName} onPressColumn={selectColumn} />
      <AppText variant="caption" color={COLORS.dimText} isCentered style={styles.hint}>
        {translate("phraseDetail.characterHint")}
      </AppText>
      <LinkCard
        icon={toPictogramName(category.icon)}
        color={getCategoryStyle(category.id).color}
        title={title}
        subtitle={`${categoryName} · ${numberLabel}`}
        onPress={() => navigation.push("Category", { categoryId: category.id })}
      />
      <ReviewStatus phraseId={phraseId} />
      {selectedColumn && (
        <CharacterSheet
          column={selectedColumn}
          phraseId={phraseId}
          onClose={() => setSelectedColumn(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 16 } });
