import Feather from "@expo/vector-icons/Feather";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, createTintStyle } from "../constants/colors";

export type ControlIconName = keyof typeof Feather.glyphMap;
export type PictogramName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps<Name> {
  name: Name;
  size?: number;
  color?: string;
}

export function ControlIcon({
  name,
  size = 20,
  color = COLORS.text,
}: IconProps<ControlIconName>): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={color} />;
}

export function Pictogram({
  name,
  size = 20,
  color = COLORS.text,
}: IconProps<PictogramName>): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}

export function IconTile({
  name,
  size = 42,
  color = COLORS.accentText,
}: IconProps<PictogramName>): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        createTintStyle(color),
        { width: size, height: size, borderRadius: size * 0.29 },
      ]}
    >
      <Pictogram name={name} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}

/** A content update may name an icon that this release's icon font lacks. */
export function toPictogramName(icon: string): PictogramName {
  return icon in MaterialCommunityIcons.glyphMap ? (icon as PictogramName) : "book-open-variant";
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderWidth: 1 },
});
