import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { useIsSingleColumn } from "../hooks/useLayout";
import { AppText } from "./AppText";
import { TouchableCard } from "./Card";
import { ControlIcon, IconTile, type PictogramName } from "./Icon";

interface LinkCardProps {
  icon: PictogramName;
  color: string;
  overline?: string;
  title: string;
  subtitle: string;
  isHighlighted?: boolean;
  onPress(): void;
}

export function LinkCard({
  icon,
  color,
  overline,
  title,
  subtitle,
  isHighlighted,
  onPress,
}: LinkCardProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <TouchableCard isHighlighted={isHighlighted} onPress={onPress} style={styles.card}>
      {!isSingleColumn && <IconTile name={icon} color={color} size={44} />}
      <View style={styles.text}>
        {overline && (
          <AppText variant="overline" color={COLORS.secondaryText}>
            {overline}
          </AppText>
        )}
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color={COLORS.secondaryText}>
          {subtitle}
        </AppText>
      </View>
      <ControlIcon name="chevron-right" color={COLORS.secondaryText} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 2 },
});
