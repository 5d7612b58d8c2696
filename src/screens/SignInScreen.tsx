import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { Button } from "../components/Button";
import { normalizeEmail } from "../domain/signIn";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { requestSignInCode } from "../store/accountThunks";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { FieldFormScreen } from "./signIn/FieldFormScreen";
import { createEmailSchema } from "./signIn/formSchemas";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const { translate } = translator;
  const expiredSessionEmail = useAppSelector((state) => state.account.email);

  async function sendCode(email: string): Promise<void> {
    // The next screen avoids the keyboard only if the keyboard opens after it has mounted.
    Keyboard.dismiss();
    await dispatch(requestSignInCode(email));
    if (navigation.isFocused()) navigation.navigate("SignInCode", { email: normalizeEmail(email) });
  }

  return (
    <FieldFormScreen
      headerTitle={translate("signIn.title")}
      introduction={{
        icon: "cloud-sync",
        title: translate("signIn.emailTitle"),
        message: translate("signIn.emailMessage"),
      }}
      field={{
        label: translate("signIn.emailLabel"),

        inputMode: "email",
        autoComplete: "email",
        enterKeyHint: "send",
      }}
      initialValue={expiredSessionEmail ?? ""}
      schema={createEmailSchema(translator)}
      submitLabel={translate("signIn.sendCode")}
      onSubmit={sendCode}
    >
      <Button
        variant="plain"
        icon="shield"
        label={translate("privacy.title")}
        onPress={() => navigation.navigate("Privacy")}
      />
    </FieldFormScreen>
  );
}
