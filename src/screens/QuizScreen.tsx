import { useState, type ReactElement } from "react";
import { AnswerPanel } from "../components/AnswerPanel";
import { ProgressHeader } from "../components/Header";
import { MissingContent } from "../components/MissingContent";
import { Screen } from "../components/Screen";
import { isSessionResumable, type LessonSession } from "../domain/lessonSession";
import { findLesson, findPhrases } from "../domain/library";
import { resolveQuestionType } from "../domain/quiz";
import { useSave } from "../hooks/useSave";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { finishLesson, saveSession } from "../store/lessonThunks";
import { selectLibrary, selectSession } from "../store/selectors";
import { selectIsMuted } from "../store/voiceThunks";
import { AnswerDetails } from "./quiz/AnswerDetails";
import { QuestionView } from "./quiz/QuestionView";

export function QuizScreen({ navigation, route }: ScreenProps<"Quiz">): ReactElement {
  const dispatch = useAppDispatch();
  const save = useSave();
  const { language } = useTranslator();
  const library = useAppSelector(selectLibrary);
  const isMuted = useAppSelector(selectIsMuted);
  // A copy, because finishing deletes the stored session while this screen is still visible.
  const [session, setSession] = useState(
    useAppSelector((state) => selectSession(state, route.params)),
  );
  const lesson = findLesson(library, route.params);
  if (!lesson || !session || !isSessionResumable(session, library)) return <MissingContent />;

  const { questions, questionIndex, answerIds } = session;
  const question = questions[questionIndex];
  const [phrase] = findPhrases(library, [question.phraseId]);
  const answerId = answerIds.at(questionIndex);
  const canListen = !isMuted && !session.isListeningDeclined;
  const type = resolveQuestionType(question.type, phrase, language, canListen);

  const updateSession = (changes: Partial<LessonSession>): Promise<void> =>
    save(async () => {
      const updatedSession = { ...session, ...changes };
      await dispatch(saveSession(updatedSession));
      setSession(updatedSession);
    });

  const continueQuiz = (): Promise<void> => {
    if (questionIndex < questions.length - 1)
      return updateSession({ questionIndex: questionIndex + 1 });
    return save(async () => {
      const result = await dispatch(finishLesson(lesson, session));
      navigation.replace("QuizSummary", { categoryId: lesson.categoryId, result });
    });
  };

  return (
    <Screen
      scrollKey={questionIndex}
      isScrolledToEnd={answerId !== undefined}
      header={<ProgressHeader position={questionIndex + 1} total={questions.length} />}
      bottomPanel={
        answerId && (
          <AnswerPanel
            isCorrect={answerId === phrase.id}
            answerText={`${phrase.hanzi}: ${phrase.translations[language]}`}
            spokenText={phrase.hanzi}
            onContinue={continueQuiz}
          >
            <AnswerDetails phrase={phrase} isHanziShown={type === "audioToMeaning"} />
          </AnswerPanel>
        )
      }
    >
      <QuestionView
        key={questionIndex}
        type={type}
        phrase={phrase}
        options={findPhrases(library, question.optionIds)}
        answerId={answerId}
        onAnswer={(optionId) => updateSession({ answerIds: [...answerIds, optionId] })}
        onDeclineListening={() => updateSession({ isListeningDeclined: true })}
      />
    </Screen>
  );
}
