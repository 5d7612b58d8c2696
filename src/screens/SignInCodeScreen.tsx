import { useState, type ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useTranslator } from "../hooks/useTranslator";
import type { ScreenProps } from "../navigation/routes";
import { verifySignInCode } from "../store/accountThunks";
import { useAppDispatch } from "../store/hooks";
import { FieldFormScreen } from "./signIn/FieldFormScreen";
import { createCodeSchema } from "./signIn/formSchemas";
import { MergeDialog, type MergeRequest } from "./signIn/MergeDialog";
import { ResendButton } from "./signIn/ResendButton";
import { useLeaveSignIn } from "./signIn/useLeaveSignIn";

export function SignInCodeScreen({ navigation, route }: ScreenProps<"SignInCode">): ReactElement {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const { translate } = translator;
  const leaveSignIn = useLeaveSignIn();
  const [mergeRequest, setMergeRequest] = useState<MergeRequest | null>(null);

  async function verifyCode(code: string): Promise<void> {
    const result = await dispatch(verifySignInCode(email, code));
    Keyboard.dismiss();
    if (result.kind === "mergeRequired") setMergeRequest(result);
    else leaveSignIn(result.needsDisplayName);
  }

  return (
    <FieldFormScreen
      headerTitle={translate("signIn.title")}
      introduction={{
        icon: "email-fast",
        title: translate("signIn.codeTitle"),
        message: translate("signIn.codeMessage", { email }),
      }}
      field={{
        label: translate("signIn.codeLabel"),
        inputMode: "numeric",
        autoComplete: "one-time-code",
        style: styles.code,
      }}
      schema={createCodeSchema(translator)}
      submitLabel={translate("signIn.title")}
      onSubmit={verifyCode}
    >
      <ResendButton email={email} />
      {mergeRequest && (
        <MergeDialog
          request={mergeRequest}
          onComplete={({ needsDisplayName }) => {
            setMergeRequest(null);
            leaveSignIn(needsDisplayName);
          }}
          onCancel={() => {
            setMergeRequest(null);
            navigation.popToTop();
          }}
        />
      )}
    </FieldFormScreen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontSize: 28, letterSpacing: 8, textAlign: "center" },
});
