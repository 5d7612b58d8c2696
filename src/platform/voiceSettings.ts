import * as Linking from "expo-linking";
import { Platform } from "react-native";

/** Most specific first. `plugins/withVoiceSettingsQueries.js` makes the first two visible. */
const ANDROID_SETTINGS_ACTIONS = [
  "com.android.settings.TTS_SETTINGS",
  "android.speech.tts.engine.INSTALL_TTS_DATA",
  "android.settings.ACCESSIBILITY_SETTINGS",
  "android.settings.SETTINGS",
];

/** iOS allows only the app's own settings page, so its instructions start from there. */
export async function openVoiceSettings(): Promise<void> {
  if (Platform.OS === "ios") return Linking.openSettings();
  for (const action of ANDROID_SETTINGS_ACTIONS) {
    try {
      return await Linking.sendIntent(action);
    } catch {
      // No activity handles this action on this device; try the next.
    }
  }
  throw new Error(`No activity handles any of ${ANDROID_SETTINGS_ACTIONS.join(", ")}`);
}
