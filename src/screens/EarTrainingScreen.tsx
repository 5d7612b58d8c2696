import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../components/AppText";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Header } from "../components/Header";
import { NoVoiceScreen } from "../components/NoVoiceScreen";
import { PlaceholderRows } from "../components/PlaceholderRows";
import { ProgressBar } from "../components/ProgressBar";
import { Screen } from "../components/Screen";
import { Introduction, ReadErrorMessage } from "../components/StateMessage";
import { COLORS } from "../constants/colors";
import { getLevelIndex, TRAINING_LEVELS } from "../domain/earTraining";
import { useDatabaseQuery } from "../hooks/useDatabaseQuery";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { readToneAnswerCounts } from "../store/earTrainingThunks";
import { useAppSelector } from "../store/hooks";
import { selectIsMuted } from "../store/voiceThunks";
import { ToneAccuracyChart } from "./earTraining/ToneAccuracyChart";

function LevelCard({ levelIndex }: { levelIndex: number }): ReactElement {
  const { translate } = useTranslator();
  const level = { number: levelIndex + 1, total: TRAINING_LEVELS.length };
  return (
    <Card style={styles.level}>
      <AppText variant="overline" color={COLORS.secondaryText}>
        {translate("earTraining.levelNumber", level)}
      </AppText>
      <AppText variant="label">
        {translate(`earTraining.level.${TRAINING_LEVELS[levelIndex].name}`)}
      </AppText>
      <ProgressBar fraction={level.number / level.total} color={COLORS.violet} />
    </Card>
  );
}

export function EarTrainingScreen({ navigation }: ScreenProps<"EarTraining">): ReactElement {
  const { translate } = useTranslator();
  const isMuted = useAppSelector(selectIsMuted);
  const { data: counts, hasFailed, reload } = useDatabaseQuery(readToneAnswerCounts);
  const title = translate("earTraining.title");
  if (isMuted) return <NoVoiceScreen title={title} />;
  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          icon="play"
          label={translate("earTraining.start")}
          onPress={() => navigation.navigate("EarTrainingRound")}
        />
      }
    >
      <Introduction
        icon="ear-hearing"
        color={COLORS.violet}
        title={title}
        message={translate("earTraining.message")}
      />
      {hasFailed && <ReadErrorMessage onRetry={reload} />}
      {!counts && !hasFailed && <PlaceholderRows />}
      {counts && <LevelCard levelIndex={getLevelIndex(counts)} />}
      {counts && <ToneAccuracyChart counts={counts} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ level: { marginTop: 8, gap: 7 } });
