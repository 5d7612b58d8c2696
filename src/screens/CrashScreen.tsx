import type { ReactElement } from "react";
import { Button } from "../components/Button";
import { Screen } from "../components/Screen";
import { StateMessage } from "../components/StateMessage";
import { useTranslator } from "../hooks/useTranslator";

export function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { translate } = useTranslator();
  return (
    <Screen>
      <StateMessage
        icon="alert-circle-outline"
        title={translate("crash.title")}
        message={translate("crash.message")}
      >
        <Button icon="refresh-cw" label={translate("crash.restart")} onPress={onRestart} />
      </StateMessage>
    </Screen>
  );
}
