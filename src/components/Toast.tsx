import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS } from "../constants/colors";
import { RADII } from "../constants/layout";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useTranslator } from "../hooks/useTranslator";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { hideToast, type ToastName } from "../store/toastSlice";
import { AppText } from "./AppText";
import { ControlIcon, type ControlIconName } from "./Icon";

const TOAST_DURATION_MS = 3200;

const TOAST_ICONS: Record<ToastName, ControlIconName> = {
  audioUnavailable: "volume-x",
  settingsUnavailable: "settings",
  phraseReset: "rotate-ccw",
  lessonLocked: "lock",
  nameSaved: "check",
  codeSent: "mail",
  signedOut: "log-out",
  accountDeleted: "trash-2",
};

export function Toast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { translate } = useTranslator();
  const { name, sequenceNumber } = useAppSelector((state) => state.toast);
  const message = name && translate(`toast.${name}`);
  useAnnouncement(message);

  useEffect(() => {
    if (!name) return;
    const timer = setTimeout(() => dispatch(hideToast()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, name, sequenceNumber]);

  if (!name) return null;
  return (
    <View style={[styles.position, { top: insets.top + 64 }]}>
      <Animated.View
        key={sequenceNumber}
        entering={FadeInUp.duration(200)}
        role="alert"
        style={styles.toast}
      >
        <ControlIcon name={TOAST_ICONS[name]} size={18} color={COLORS.accentText} />
        <AppText variant="detail" weight={600} style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: "absolute",
    left: 16,
    right: 16,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.strongBorder,
    backgroundColor: COLORS.raised,
    boxShadow: `0 6px 24px ${COLORS.black}`,
  },
  message: { flexShrink: 1 },
});
