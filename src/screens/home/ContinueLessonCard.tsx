import type { ReactElement } from "react";
import { toPictogramName } from "../../components/Icon";
import { LinkCard } from "../../components/LinkCard";
import { Notice } from "../../components/Notice";
import { getCategoryStyle } from "../../constants/categoryStyles";
import { COLORS } from "../../constants/colors";
import { findCategory } from "../../domain/library";
import { useLessonLabels } from "../../hooks/useLessonLabels";
import { useOpenLesson } from "../../hooks/useOpenLesson";
import { useTranslator } from "../../hooks/useTranslator";
import { useSelectorWhileFocused } from "../../hooks/useSelectorWhileFocused";
import { selectLessonToContinue, selectLibrary } from "../../store/selectors";

export function ContinueLessonCard(): ReactElement {
  const { translate } = useTranslator();
  const openLesson = useOpenLesson();
  const getLessonLabels = useLessonLabels();
  const library = useSelectorWhileFocused(selectLibrary);
  const lesson = useSelectorWhileFocused(selectLessonToContinue);
  const isMainAction = useSelectorWhileFocused((state) => state.progress.due.dueCount === 0);
  const category = lesson && findCategory(library, lesson.categoryId);
  if (!lesson || !category)
    return <Notice icon="award" color={COLORS.xp} text={translate("home.allLessonsDone")} />;

  const { categoryName, numberLabel, title } = getLessonLabels(lesson);
  return (
    <LinkCard
      icon={toPictogramName(category.icon)}
      color={getCategoryStyle(category.id).color}
      overline={translate("home.continueLesson")}
      title={title}
      subtitle={`${categoryName} · ${numberLabel}`}
      isHighlighted={isMainAction}
      onPress={() => openLesson(lesson)}
    />
  );
}
