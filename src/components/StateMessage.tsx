import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { useIsCompact } from "../hooks/useLayout";
import { useTranslator } from "../hooks/useTranslator";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconTile, type PictogramName } from "./Icon";
import { MixedText } from "./MixedText";

interface IntroductionProps {
  icon: PictogramName;
  color?: string;
  title: string;
  message: string;
}

/** An icon tile, a title and one sentence, at the top of a screen or a dialog. */
export function Introduction({ icon, color, title, message }: IntroductionProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.introduction}>
      <IconTile name={icon} color={color} size={isCompact ? 56 : 76} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color={COLORS.secondaryText} isCentered style={styles.message}>
        <MixedText text={message} />
      </AppText>
    </View>
  );
}

/** An empty, offline or error state. `children` is its action. */
export function StateMessage({
  children,
  ...introduction
}: IntroductionProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.state}>
      <Introduction {...introduction} />
      <View style={styles.action}>{children}</View>
    </View>
  );
}

export function ReadErrorMessage({ onRetry }: { onRetry(): void }): ReactElement {
  const { translate } = useTranslator();
  return (
    <StateMessage
      icon="database-alert"
      title={translate("readError.title")}
      message={translate("readError.message")}
    >
      <Button
        variant="secondary"
        icon="refresh-cw"
        label={translate("common.retry")}
        onPress={onRetry}
      />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  introduction: { alignSelf: "stretch", alignItems: "center", gap: 8 },
  title: { marginTop: 10 },
  message: { maxWidth: 340 },
  action: { minWidth: 180, maxWidth: "100%" },
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
    padding: 16,
    paddingBottom: 48,
  },
});
