import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";
import type { LessonReference } from "../domain/library";
import type { LessonResult } from "../store/lessonThunks";

export type TabParamList = {
  Home: undefined;
  Categories: undefined;
  Leaderboard: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  VoiceCheck: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Category: { categoryId: string };
  Lesson: LessonReference;
  Quiz: LessonReference;
  QuizSummary: { categoryId: string; result: LessonResult };
  Mistakes: { phraseIds: string[] };
  Review: undefined;
  Achievements: undefined;
  Celebration: { achievementIds: string[] };
  Search: undefined;
  PhraseDetail: { phraseId: string };
  ShowPhrase: { phraseId: string };
  History: undefined;
  Phrasebook: { categoryId: string };
  Essentials: undefined;
  Bookmarks: undefined;
  Listening: { title: string; phraseIds: string[] };
  Sounds: undefined;
  EarTraining: undefined;
  EarTrainingRound: undefined;
  Progress: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  DisplayName: { isSigningIn: boolean };
  Privacy: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends StackParamList {}
  }
}
