import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import splashImage from "../../assets/splash.png";
import { COLORS } from "../constants/colors";

/** Repeats the native splash screen until the database and the fonts are ready. */
export function LaunchScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <Image aria-label="Hou Lek" source={splashImage} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: COLORS.screen,
  },
  image: { width: 200, height: 200 },
});
