import type { ReactElement, ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS, withOpacity } from "../constants/colors";
import { RADII, SPACING } from "../constants/layout";
import { useTranslator } from "../hooks/useTranslator";
import { Button } from "./Button";
import type { PictogramName } from "./Icon";
import { Introduction } from "./StateMessage";

interface DialogCardProps {
  icon: PictogramName;
  color?: string;
  title: string;
  message: string;
  children: ReactNode;
}

interface ConfirmDialogProps extends Omit<DialogCardProps, "children"> {
  confirmLabel: string;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** The dimmed backdrop and the card, without a native modal. */
export function DialogCard({ children, ...introduction }: DialogCardProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      contentContainerStyle={[
        styles.center,
        { paddingTop: insets.top + SPACING.screen, paddingBottom: insets.bottom + SPACING.screen },
      ]}
    >
      <View role="alertdialog" aria-modal aria-label={introduction.title} style={styles.card}>
        <Introduction {...introduction} />
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollView>
  );
}

export function Dialog({
  onClose,
  ...cardProps
}: DialogCardProps & { onClose(): void }): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <DialogCard {...cardProps} />
    </Modal>
  );
}

export function ConfirmDialog({
  confirmLabel,
  isLoading,
  onConfirm,
  onCancel,
  children,
  ...cardProps
}: ConfirmDialogProps): ReactElement {
  const { translate } = useTranslator();
  return (
    <Dialog {...cardProps} onClose={onCancel}>
      {children}
      <Button
        variant="destructive"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={translate("common.cancel")}
        isDisabled={isLoading}
        onPress={onCancel}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: withOpacity(COLORS.black, 0.72) },
  center: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.screen,
  },
  card: {
    width: "100%",
    maxWidth: 380,
    padding: 20,
    paddingTop: 24,
    gap: 20,
    borderRadius: RADII.phraseCard,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.phraseCard,
  },
  actions: { gap: SPACING.gap },
});
