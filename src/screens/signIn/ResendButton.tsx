import { useEffect, useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { ErrorNotice } from "../../components/Notice";
import { useRequest } from "../../hooks/useRequest";
import { useTranslator } from "../../hooks/useTranslator";
import { requestSignInCode } from "../../store/accountThunks";
import { useAppDispatch } from "../../store/hooks";
import { showToast } from "../../store/toastSlice";

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email }: { email: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { translate } = useTranslator();
  const { isPending, errorMessage, sendRequest } = useRequest();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  // Counts from a deadline, because timers stop while the learner is in the mail app.
  useEffect(() => {
    if (!isWaiting) return;
    const deadline = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.round((deadline - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    await dispatch(requestSignInCode(email));
    dispatch(showToast("codeSent"));
    setRemainingSeconds(RESEND_DELAY_SECONDS);
  }

  return (
    <>
      {errorMessage && <ErrorNotice text={errorMessage} />}
      <Button
        variant="plain"
        label={
          isWaiting
            ? translate("signIn.resendIn", { count: remainingSeconds })
            : translate("signIn.resend")
        }
        isDisabled={isWaiting}
        isLoading={isPending}
        onPress={() => sendRequest(resendCode)}
      />
    </>
  );
}
