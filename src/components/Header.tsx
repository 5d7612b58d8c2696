import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { MIN_TOUCH_SIZE, SPACING } from "../constants/layout";
import { useTranslator } from "../hooks/useTranslator";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { ProgressBar } from "./ProgressBar";

interface HeaderProps {
  title?: string;
  action?: ReactNode;
}

interface ProgressHeaderProps {
  /** Counts from 1. */
  position: number;
  total: number;
  action?: ReactNode;
}

export function HeaderRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function BackButton({ isClose = false }: { isClose?: boolean }): ReactElement {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  if (!navigation.canGoBack()) return <View style={styles.spacer} />;
  return (
    <IconButton
      icon={isClose ? "x" : "chevron-left"}
      label={translate(isClose ? "common.close" : "common.back")}
      onPress={navigation.goBack}
    />
  );
}

export function Header({ title, action }: HeaderProps): ReactElement {
  return (
    <HeaderRow>
      <BackButton />
      <View style={styles.middle}>
        {title && (
          <AppText role="heading" variant="heading" isCentered maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
        )}
      </View>
      {action ?? <View style={styles.spacer} />}
    </HeaderRow>
  );
}

export function LargeHeader({ title, action }: HeaderProps): ReactElement {
  return (
    <HeaderRow>
      <AppText role="heading" variant="largeTitle" style={styles.middle}>
        {title}
      </AppText>
      {action}
    </HeaderRow>
  );
}

export function ProgressHeader({ position, total, action }: ProgressHeaderProps): ReactElement {
  const { translate } = useTranslator();
  return (
    <HeaderRow>
      <BackButton isClose />
      <View style={styles.middle}>
        <ProgressBar fraction={position / total} color={COLORS.accent} />
      </View>
      <AppText
        variant="caption"
        color={COLORS.secondaryText}
        aria-label={translate("common.countOfTotal", { count: position, total })}
      >
        {`${position} / ${total}`}
      </AppText>
      {action}
    </HeaderRow>
  );
}

export function SearchButton(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  return (
    <IconButton
      icon="search"
      label={translate("search.title")}
      onPress={() => navigation.navigate("Search")}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 8,
  },
  middle: { flex: 1 },
  spacer: { width: MIN_TOUCH_SIZE },
});
