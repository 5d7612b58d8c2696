import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";
import { COLORS } from "../constants/colors";
import { AppText } from "./AppText";

/** Shows the parts of `text` between double asterisks in bold. */
export function RichText({
  text,
  style,
}: {
  text: string;
  style?: StyleProp<TextStyle>;
}): ReactElement {
  return (
    <AppText color={COLORS.secondaryText} style={style}>
      {text.split("**").map((part, index) =>
        index % 2 === 1 ? (
          <AppText key={index} weight={600}>
            {part}
          </AppText>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}
