import type { LessonReference } from "../domain/library";
import { findCategory, findLesson } from "../domain/library";
import { useAppSelector } from "../store/hooks";
import { selectLibrary } from "../store/selectors";
import { useTranslator } from "./useTranslator";

interface LessonLabels {
  categoryName: string;
  numberLabel: string;
  /** Equals `numberLabel` for a lesson that has no title. */
  title: string;
}

export function useLessonLabels(): (reference: LessonReference) => LessonLabels {
  const library = useAppSelector(selectLibrary);
  const { language, translate } = useTranslator();
  return (reference) => {
    const numberLabel = translate("common.lessonNumber", { number: reference.lessonIndex + 1 });
    return {
      categoryName: findCategory(library, reference.categoryId)?.names[language] ?? "",
      numberLabel,
      title: findLesson(library, reference)?.title?.[language] ?? numberLabel,
    };
  };
}
