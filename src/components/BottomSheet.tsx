import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { Easing, SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS, withOpacity } from "../constants/colors";
import { MAX_CONTENT_WIDTH, RADII, SPACING } from "../constants/layout";
import { useTranslator } from "../hooks/useTranslator";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { MixedText } from "./MixedText";

interface BottomSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

const SLIDE_IN = SlideInDown.duration(260).easing(Easing.bezier(0.33, 1, 0.68, 1));

export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactElement {
  const { translate } = useTranslator();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View entering={SLIDE_IN} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              <MixedText text={title} />
            </AppText>
            <IconButton icon="x" label={translate("common.close")} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: "flex-end",
    backgroundColor: withOpacity(COLORS.black, 0.72),
  },
  sheet: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: "88%",
    alignSelf: "center",
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: COLORS.border,
    backgroundColor: COLORS.phraseCard,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: SPACING.screen,
    paddingBottom: 8,
  },
  title: { flex: 1, paddingLeft: 4 },
  content: { padding: SPACING.screen, paddingTop: 8, gap: 8 },
});
