import type { ReactElement } from "react";
import { Button } from "../components/Button";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { saveDisplayName } from "../store/accountThunks";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { showToast } from "../store/toastSlice";
import { FieldFormScreen } from "./signIn/FieldFormScreen";
import { createDisplayNameSchema } from "./signIn/formSchemas";
import { useLeaveSignIn } from "./signIn/useLeaveSignIn";

export function DisplayNameScreen({ route }: ScreenProps<"DisplayName">): ReactElement {
  const { isSigningIn } = route.params;
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const { translate } = translator;
  const leaveSignIn = useLeaveSignIn();
  const displayName = useAppSelector((state) => state.account.displayName);

  async function saveName(name: string): Promise<void> {
    await dispatch(saveDisplayName(name));
    if (!isSigningIn) dispatch(showToast("nameSaved"));
    leaveSignIn(false);
  }

  return (
    <FieldFormScreen
      headerTitle={translate("displayName.title")}
      introduction={{
        icon: "account-edit",
        title: translate("displayName.heading"),
        message: translate("displayName.message"),
      }}
      field={{
        label: translate("displayName.title"),
        hint: translate("displayName.hint"),
        autoCapitalize: "words",
        autoComplete: "nickname",
        enterKeyHint: "done",
      }}
      initialValue={displayName ?? ""}
      schema={createDisplayNameSchema(translator)}
      submitLabel={translate("common.save")}
      onSubmit={saveName}
    >
      {isSigningIn && (
        <Button
          variant="plain"
          label={translate("common.notNow")}
          onPress={() => leaveSignIn(false)}
        />
      )}
    </FieldFormScreen>
  );
}
