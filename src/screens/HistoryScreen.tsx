import type { ReactElement } from "react";
import { Button } from "../components/Button";
import { Header } from "../components/Header";
import { PhraseList } from "../components/PhraseList";
import { PlaceholderRows } from "../components/PlaceholderRows";
import { Screen } from "../components/Screen";
import { ReadErrorMessage, StateMessage } from "../components/StateMessage";
import { useDatabaseQuery } from "../hooks/useDatabaseQuery";
import { useDateLabels } from "../hooks/useDateLabels";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { readHistory } from "../store/statisticsThunks";

export function HistoryScreen({ navigation }: ScreenProps<"History">): ReactElement {
  const { translate } = useTranslator();
  const { getDateLabel } = useDateLabels();
  const { data: days, hasFailed, reload } = useDatabaseQuery(readHistory);

  function renderContent(): ReactElement {
    if (hasFailed) return <ReadErrorMessage onRetry={reload} />;
    if (!days) return <PlaceholderRows />;
    if (days.length === 0) {
      return (
        <StateMessage
          icon="history"
          title={translate("history.emptyTitle")}
          message={translate("history.emptyMessage")}
        >
          <Button
            label={translate("history.chooseLesson")}
            onPress={() => navigation.popTo("Tabs", { screen: "Categories" })}
          />
        </StateMessage>
      );
    }
    const items = days.flatMap(({ localDate, phrases }) => [
      { id: localDate, title: getDateLabel(localDate) },
      ...phrases,
    ]);
    return <PhraseList items={items} />;
  }

  return (
    <Screen isScrollable={!days?.length} header={<Header title={translate("history.title")} />}>
      {renderContent()}
    </Screen>
  );
}
