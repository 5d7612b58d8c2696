import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { IconTile, type PictogramName } from "./Icon";

interface TextSectionProps {
  icon: PictogramName;
  heading: string;
  body: string;
}

export function TextSection({ icon, heading, body }: TextSectionProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile name={icon} size={34} />
        <AppText role="heading" variant="label" style={styles.heading}>
          {heading}
        </AppText>
      </View>
      <AppText variant="detail" color={COLORS.secondaryText}>
        {body}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  heading: { flex: 1 },
});
