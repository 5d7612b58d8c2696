import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { COLORS } from "../constants/colors";
import { RADII } from "../constants/layout";
import { SectionLabel } from "./AppText";
import { Card } from "./Card";

export function PromptCard({
  instruction,
  children,
}: {
  instruction: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <SectionLabel isCentered>{instruction}</SectionLabel>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 152,
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
    marginBottom: 4,
    padding: 16,
    borderRadius: RADII.phraseCard,
    backgroundColor: COLORS.phraseCard,
  },
});
