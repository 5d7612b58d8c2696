import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";
import type { LessonReference } from "../domain/library";
import { selectSession } from "../store/selectors";
import type { RootState } from "../store/store";

/** Opens a lesson where the learner left it: at a card or at a quiz question. */
export function useOpenLesson(): (lesson: LessonReference) => void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  return ({ categoryId, lessonIndex }) => {
    const reference = { categoryId, lessonIndex };
    const isInQuiz = Boolean(selectSession(store.getState(), reference)?.questions.length);
    navigation.navigate(isInQuiz ? "Quiz" : "Lesson", reference);
  };
}
