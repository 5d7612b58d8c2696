import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { SectionLabel } from "../../components/AppText";
import { ConfirmDialog } from "../../components/Dialog";
import { ErrorNotice } from "../../components/Notice";
import { SettingsGroup, SettingsRow } from "../../components/SettingsRow";
import { useRequest } from "../../hooks/useRequest";
import { useTranslator } from "../../hooks/useTranslator";
import { deleteAccount, signOut } from "../../store/accountThunks";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { showToast } from "../../store/toastSlice";

const ACCOUNT_ACTIONS = {
  signOut: { icon: "logout", createThunk: signOut, toastName: "signedOut" },
  deleteAccount: {
    icon: "delete-forever",
    createThunk: deleteAccount,
    toastName: "accountDeleted",
  },
} as const;

type AccountActionName = keyof typeof ACCOUNT_ACTIONS;

/** Success unmounts it, because the learner becomes a guest. */
function AccountActionDialog({
  name,
  onCancel,
}: {
  name: AccountActionName;
  onCancel(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { translate } = useTranslator();
  const { isPending, errorMessage, sendRequest } = useRequest();
  const { icon, createThunk, toastName } = ACCOUNT_ACTIONS[name];
  return (
    <ConfirmDialog
      icon={icon}
      title={translate(`profile.${name}.title`)}
      message={translate(`profile.${name}.message`)}
      confirmLabel={translate(`profile.${name}.confirm`)}
      isLoading={isPending}
      onConfirm={() =>
        sendRequest(() => dispatch(createThunk()).then(() => dispatch(showToast(toastName))))
      }
      onCancel={onCancel}
    >
      {errorMessage && <ErrorNotice text={errorMessage} />}
    </ConfirmDialog>
  );
}

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  const displayName = useAppSelector((state) => state.account.displayName);
  const [openActionName, setOpenActionName] = useState<AccountActionName | null>(null);
  return (
    <>
      <SectionLabel>{translate("profile.account")}</SectionLabel>
      <SettingsGroup>
        <SettingsRow
          icon="account-edit"
          label={translate("displayName.title")}
          value={displayName ?? undefined}
          onPress={() => navigation.navigate("DisplayName", { isSigningIn: false })}
        />
        <SettingsRow
          icon="logout"
          label={translate("profile.signOut.label")}
          onPress={() => setOpenActionName("signOut")}
        />
        <SettingsRow
          icon="delete-forever"
          label={translate("profile.deleteAccount.label")}
          onPress={() => setOpenActionName("deleteAccount")}
        />
      </SettingsGroup>
      {openActionName && (
        <AccountActionDialog name={openActionName} onCancel={() => setOpenActionName(null)} />
      )}
    </>
  );
}
