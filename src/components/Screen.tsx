import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { useContext, useRef, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS, withOpacity } from "../constants/colors";
import { MAX_CONTENT_WIDTH, SPACING } from "../constants/layout";

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, above the inset and the keyboard. */
  footer?: ReactNode;
  /** Drawn edge to edge below everything else; it applies the bottom inset itself. */
  bottomPanel?: ReactNode;
  /** Fills the screen behind everything else. */
  backdrop?: ReactNode;
  /** A new value scrolls the content back to the top. */
  scrollKey?: number;
  /** Keeps the end of the content in view, for an answer that has just appeared there. */
  isScrolledToEnd?: boolean;
  gradientColor?: string;
  gradientHeight?: number;
  /** False when a child is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

const FOOTER_FADE_COLORS = [withOpacity(COLORS.screen, 0), COLORS.screen] as const;

export function Screen({
  header,
  footer,
  bottomPanel,
  backdrop,
  scrollKey,
  isScrolledToEnd = false,
  gradientColor,
  gradientHeight = 280,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = hasTabBar || bottomPanel ? 0 : insets.bottom;
  const scrollViewRef = useRef<ScrollView>(null);

  function alignContent(): void {
    if (isScrolledToEnd) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.screen}
    >
      {backdrop}
      {gradientColor && (
        <LinearGradient
          colors={[
            withOpacity(gradientColor, 0.58),
            withOpacity(gradientColor, 0.18),
            withOpacity(gradientColor, 0),
          ]}
          locations={[0, 0.45, 1]}
          style={[styles.gradient, { height: gradientHeight }]}
        />
      )}
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            key={scrollKey}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            ref={scrollViewRef}
            indicatorStyle="white"
            onLayout={alignContent}
            onContentSizeChange={alignContent}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.listContainer}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <LinearGradient colors={FOOTER_FADE_COLORS} style={styles.footerFade} />
            {footer}
          </View>
        )}
        {bottomPanel}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.screen },
  gradient: { position: "absolute", top: 0, left: 0, right: 0 },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  content: { flexGrow: 1, padding: SPACING.screen, paddingTop: 10, gap: 12 },
  listContainer: { flex: 1 },
  footerFade: {
    position: "absolute",
    top: -SPACING.screen,
    left: 0,
    right: 0,
    height: SPACING.screen,
    pointerEvents: "none",
  },
  footer: { paddingHorizontal: SPACING.screen, paddingTop: 6, paddingBottom: 12, gap: SPACING.gap },
});
