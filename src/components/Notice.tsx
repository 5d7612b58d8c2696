import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { COLORS, createTintStyle } from "../constants/colors";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { ControlIcon, type ControlIconName } from "./Icon";
import { MixedText } from "./MixedText";

interface NoticeProps {
  text: string;
  icon?: ControlIconName;
  color?: string;
}

export function Notice({
  text,
  icon = "info",
  color = COLORS.information,
}: NoticeProps): ReactElement {
  return (
    <Card style={[styles.notice, createTintStyle(color)]}>
      <ControlIcon name={icon} size={18} color={color} />
      <AppText variant="detail" color={COLORS.softText} style={styles.text}>
        <MixedText text={text} />
      </AppText>
    </Card>
  );
}

export function ErrorNotice({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return <Notice text={text} icon="alert-circle" color={COLORS.accentText} />;
}

const styles = StyleSheet.create({
  notice: { alignSelf: "stretch", flexDirection: "row", gap: 10, paddingVertical: 12 },
  text: { flex: 1, marginTop: -1 },
});
