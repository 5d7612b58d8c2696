import type { ReactElement } from "react";
import { Header } from "../components/Header";
import { PlaceholderRows } from "../components/PlaceholderRows";
import { Screen } from "../components/Screen";
import { ReadErrorMessage } from "../components/StateMessage";
import { useDatabaseQuery } from "../hooks/useDatabaseQuery";
import { useTranslator } from "../hooks/useTranslator";
import { readLearningStatistics } from "../store/statisticsThunks";
import { ForecastChart } from "./progress/ForecastChart";
import { GoalCalendar } from "./progress/GoalCalendar";
import { StageChart } from "./progress/StageChart";

export function ProgressScreen(): ReactElement {
  const { translate } = useTranslator();
  const { data: statistics, hasFailed, reload } = useDatabaseQuery(readLearningStatistics);
  return (
    <Screen header={<Header title={translate("progress.title")} />}>
      {hasFailed && <ReadErrorMessage onRetry={reload} />}
      {!statistics && !hasFailed && <PlaceholderRows />}
      {statistics && (
        <>
          <GoalCalendar firstDate={statistics.firstDate} days={statistics.days} />
          <StageChart counts={statistics.stageCounts} />
          <ForecastChart forecast={statistics.forecast} />
        </>
      )}
    </Screen>
  );
}
