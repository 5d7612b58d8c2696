import type { ReactElement } from "react";
import { MissingContent } from "../components/MissingContent";
import { PhraseDeck } from "../components/PhraseDeck";
import { createLessonSession, isSessionResumable } from "../domain/lessonSession";
import { findLesson } from "../domain/library";
import { useLessonLabels } from "../hooks/useLessonLabels";
import { useSave } from "../hooks/useSave";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { saveSession, startQuiz } from "../store/lessonThunks";
import { selectLibrary, selectSession } from "../store/selectors";

export function LessonScreen({ navigation, route }: ScreenProps<"Lesson">): ReactElement {
  const dispatch = useAppDispatch();
  const save = useSave();
  const { translate } = useTranslator();
  const { title } = useLessonLabels()(route.params);
  const library = useAppSelector(selectLibrary);
  const lesson = findLesson(library, route.params);
  const session =
    useAppSelector((state) => selectSession(state, route.params)) ??
    createLessonSession(route.params);
  if (!lesson || !isSessionResumable(session, library)) return <MissingContent />;

  return (
    <PhraseDeck
      phrases={lesson.phrases}
      cardIndex={session.cardIndex}
      caption={title}
      finishLabel={translate("lesson.startQuiz")}
      onChangeIndex={(cardIndex) => save(() => dispatch(saveSession({ ...session, cardIndex })))}
      onFinish={() =>
        save(async () => {
          await dispatch(startQuiz(lesson, session));
          navigation.replace("Quiz", route.params);
        })
      }
    />
  );
}
