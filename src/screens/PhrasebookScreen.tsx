import type { ReactElement } from "react";
import { Header } from "../components/Header";
import { ListenButton } from "../components/ListenButton";
import { MissingContent } from "../components/MissingContent";
import { PhraseList } from "../components/PhraseList";
import { Screen } from "../components/Screen";
import { getLessonKey } from "../domain/lessonProgress";
import { findCategory } from "../domain/library";
import { useLessonLabels } from "../hooks/useLessonLabels";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppSelector } from "../store/hooks";
import { selectLibrary } from "../store/selectors";

/** Lists every lesson of a category, locked or not, and changes no progress. */
export function PhrasebookScreen({ route }: ScreenProps<"Phrasebook">): ReactElement {
  const { language } = useTranslator();
  const getLessonLabels = useLessonLabels();
  const category = findCategory(useAppSelector(selectLibrary), route.params.categoryId);
  if (!category) return <MissingContent />;

  const items = category.lessons.flatMap((lesson) => {
    const { title } = getLessonLabels(lesson);
    const action = <ListenButton title={title} phrases={lesson.phrases} />;
    return [
      { id: getLessonKey(lesson), title: `${lesson.lessonIndex + 1} · ${title}`, action },
      ...lesson.phrases,
    ];
  });
  return (
    <Screen isScrollable={false} header={<Header title={category.names[language]} />}>
      <PhraseList items={items} />
    </Screen>
  );
}
