import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { Button } from "../components/Button";
import { DialogCard } from "../components/Dialog";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useTranslator } from "../hooks/useTranslator";
import { SaveErrorContext, type SaveError } from "./SaveErrorContext";

/** Not a native modal, because iOS cannot present one while a sheet or dialog is closing. */
export function SaveErrorProvider({ children }: { children: ReactNode }): ReactElement {
  const { translate } = useTranslator();
  const [saveError, setSaveError] = useState<SaveError | null>(null);
  useAnnouncement(saveError && translate("saveError.title"));

  useEffect(() => {
    if (!saveError) return;
    Keyboard.dismiss();
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setSaveError(null);
      return true;
    });
    return () => subscription.remove();
  }, [saveError]);

  function retrySave(): void {
    setSaveError(null);
    void saveError?.retry();
  }

  return (
    <SaveErrorContext value={setSaveError}>
      {/* If this view were flattened, changing aria-hidden would detach every native screen. */}
      <View collapsable={false} style={styles.content} aria-hidden={saveError !== null}>
        {children}
      </View>
      {saveError && (
        <DialogCard
          icon="content-save-alert"
          title={translate("saveError.title")}
          message={translate("saveError.message")}
        >
          <Button label={translate("common.retry")} onPress={retrySave} />
          <Button
            variant="plain"
            label={translate("common.notNow")}
            onPress={() => setSaveError(null)}
          />
        </DialogCard>
      )}
    </SaveErrorContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
