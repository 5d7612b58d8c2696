import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { RADII, SPACING } from "../constants/layout";
import { useIsSingleColumn } from "../hooks/useLayout";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { ControlIcon, IconTile, type PictogramName } from "./Icon";
import { Touchable } from "./Touchable";

interface SettingsRowProps {
  icon: PictogramName;
  label: string;
  value?: string;
  /** Makes the row a switch. */
  isChecked?: boolean;
  onPress(): void;
}

export function SettingsGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && styles.separator}>
          {row}
        </View>
      ))}
    </Card>
  );
}

export function SettingsRow({
  icon,
  label,
  value,
  isChecked,
  onPress,
}: SettingsRowProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const isSwitch = isChecked !== undefined;
  return (
    <Touchable
      role={isSwitch ? "switch" : "button"}
      aria-checked={isChecked}
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      style={styles.row}
    >
      {!isSingleColumn && <IconTile name={icon} size={34} />}
      <View style={styles.text}>
        <AppText variant="label" style={styles.shrinkable}>
          {label}
        </AppText>
        {value && (
          <AppText variant="detail" color={COLORS.secondaryText} style={styles.shrinkable}>
            {value}
          </AppText>
        )}
      </View>
      {isSwitch ? (
        <View style={[styles.track, isChecked && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      ) : (
        <ControlIcon name="chevron-right" size={18} color={COLORS.dimText} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 2, paddingHorizontal: SPACING.cardPadding },
  separator: { borderTopWidth: 1, borderTopColor: COLORS.raised },
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 10,
  },
  shrinkable: { flexShrink: 1 },
  track: { width: 46, padding: 3, borderRadius: RADII.pill, backgroundColor: COLORS.strongBorder },
  checkedTrack: { alignItems: "flex-end", backgroundColor: COLORS.accent },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: COLORS.text },
});
