import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/AppText";
import { Button, IconButton } from "../components/Button";
import { Header } from "../components/Header";
import { Pictogram, toPictogramName } from "../components/Icon";
import { MissingContent } from "../components/MissingContent";
import { ProgressRing } from "../components/ProgressRing";
import { Screen } from "../components/Screen";
import { getCategoryStyle } from "../constants/categoryStyles";
import { getCategoryProgress, getLessonKey, getLessonStatus } from "../domain/lessonProgress";
import { findCategory } from "../domain/library";
import { useCelebrationOnFocus } from "../hooks/useCelebrationOnFocus";
import { useIsCompact, useIsSingleColumn } from "../hooks/useLayout";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppSelector } from "../store/hooks";
import { selectCompletedLessons, selectLibrary } from "../store/selectors";
import { LessonRow } from "./category/LessonRow";

export function CategoryScreen({ navigation, route }: ScreenProps<"Category">): ReactElement {
  const { categoryId } = route.params;
  const { language, translate, formatPercent } = useTranslator();
  const category = findCategory(useAppSelector(selectLibrary), categoryId);
  const completedLessons = useAppSelector(selectCompletedLessons);
  const isCompact = useIsCompact();
  const isSingleColumn = useIsSingleColumn();
  useCelebrationOnFocus();
  if (!category) return <MissingContent />;

  const { color } = getCategoryStyle(categoryId);
  const { learnedCount, phraseCount } = getCategoryProgress(category, completedLessons);
  const fraction = learnedCount / phraseCount;
  const browseLabel = translate("categories.browse");
  const openPhrasebook = (): void => navigation.navigate("Phrasebook", { categoryId });
  return (
    <Screen
      gradientColor={color}
      gradientHeight={240}
      header={
        <Header
          action={<IconButton icon="book-open" label={browseLabel} onPress={openPhrasebook} />}
        />
      }
    >
      <View style={[styles.hero, isSingleColumn && styles.stackedHero]}>
        <View style={styles.heroText}>
          <AppText role="heading" variant={isCompact ? "title" : "largeTitle"}>
            {category.names[language]}
          </AppText>
          <AppText variant="detail" weight={500}>
            {translate("categories.learnedCount", { count: learnedCount, total: phraseCount })}
          </AppText>
        </View>
        <ProgressRing
          fraction={fraction}
          size={68}
          strokeWidth={6}
          color={color}
          label={formatPercent(fraction)}
        >
          <Pictogram name={toPictogramName(category.icon)} size={28} />
        </ProgressRing>
      </View>
      {category.lessons.map((lesson) => (
        <LessonRow
          key={lesson.lessonIndex}
          lesson={lesson}
          status={getLessonStatus(category, lesson, completedLessons)}
          bestScore={completedLessons[getLessonKey(lesson)]?.bestScore ?? 0}
        />
      ))}
      <Button variant="secondary" icon="book-open" label={browseLabel} onPress={openPhrasebook} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 4,

    marginBottom: 6,
  },
  stackedHero: { flexDirection: "column-reverse", alignItems: "stretch" },
  heroText: { flexGrow: 1, flexShrink: 1, gap: 4 },
});
