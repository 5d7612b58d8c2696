import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useState, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useStore } from "react-redux";
import { COLORS } from "../constants/colors";
import { AchievementsScreen } from "../screens/AchievementsScreen";
import { BookmarksScreen } from "../screens/BookmarksScreen";
import { CategoryScreen } from "../screens/CategoryScreen";
import { CelebrationScreen } from "../screens/CelebrationScreen";
import { CreditsScreen } from "../screens/CreditsScreen";
import { DisplayNameScreen } from "../screens/DisplayNameScreen";
import { EarTrainingScreen } from "../screens/EarTrainingScreen";
import { EarTrainingRoundScreen } from "../screens/EarTrainingRoundScreen";
import { EssentialsScreen } from "../screens/EssentialsScreen";
import { HistoryScreen } from "../screens/HistoryScreen";
import { LessonScreen } from "../screens/LessonScreen";
import { ListeningScreen } from "../screens/ListeningScreen";
import { MistakesScreen } from "../screens/MistakesScreen";
import { PhraseDetailScreen } from "../screens/PhraseDetailScreen";
import { PhrasebookScreen } from "../screens/PhrasebookScreen";
import { PrivacyScreen } from "../screens/PrivacyScreen";
import { ProgressScreen } from "../screens/ProgressScreen";
import { QuizScreen } from "../screens/QuizScreen";
import { QuizSummaryScreen } from "../screens/QuizSummaryScreen";
import { ReviewScreen } from "../screens/ReviewScreen";
import { SearchScreen } from "../screens/SearchScreen";
import { ShowPhraseScreen } from "../screens/ShowPhraseScreen";
import { SignInScreen } from "../screens/SignInScreen";
import { SignInCodeScreen } from "../screens/SignInCodeScreen";
import { SoundsScreen } from "../screens/SoundsScreen";
import { VoiceCheckScreen } from "../screens/VoiceCheckScreen";
import { WelcomeScreen } from "../screens/WelcomeScreen";
import { useAppDispatch } from "../store/hooks";
import { selectIsGuest } from "../store/selectors";
import type { RootState } from "../store/store";
import { stopSpeaking } from "../store/voiceThunks";
import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";
import { FADE_TRANSITION, SLIDE_TRANSITION } from "./transitions";

const Stack = createStackNavigator<StackParamList>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: COLORS.accent,
    background: COLORS.screen,
    card: COLORS.card,
    border: COLORS.border,
  },
};

/** On iOS the edge swipe would compete with card swipes, or end a session by accident. */
const NO_SWIPE_BACK = { gestureEnabled: false };

function selectInitialRoute(state: RootState): keyof StackParamList {
  if (state.settings.isOnboarded) return "Tabs";
  return selectIsGuest(state) ? "Welcome" : "VoiceCheck";
}

export function RootNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [initialRoute] = useState(() => selectInitialRoute(store.getState()));
  const transition = useReducedMotion() ? FADE_TRANSITION : SLIDE_TRANSITION;
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator
        initialRouteName={initialRoute}
        screenOptions={{ ...transition, headerShown: false, cardStyle: { flex: 1 } }}
        screenListeners={{ beforeRemove: () => dispatch(stopSpeaking()) }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="VoiceCheck" component={VoiceCheckScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Category" component={CategoryScreen} />
        <Stack.Screen name="Lesson" component={LessonScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Quiz" component={QuizScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="QuizSummary" component={QuizSummaryScreen} />
        <Stack.Screen name="Mistakes" component={MistakesScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Review" component={ReviewScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Achievements" component={AchievementsScreen} />
        <Stack.Screen name="Celebration" component={CelebrationScreen} options={FADE_TRANSITION} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="PhraseDetail" component={PhraseDetailScreen} />
        <Stack.Screen name="ShowPhrase" component={ShowPhraseScreen} options={FADE_TRANSITION} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Phrasebook" component={PhrasebookScreen} />
        <Stack.Screen name="Essentials" component={EssentialsScreen} />
        <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
        <Stack.Screen name="Listening" component={ListeningScreen} />
        <Stack.Screen name="Sounds" component={SoundsScreen} />
        <Stack.Screen name="EarTraining" component={EarTrainingScreen} />
        <Stack.Screen
          name="EarTrainingRound"
          component={EarTrainingRoundScreen}
          options={NO_SWIPE_BACK}
        />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
