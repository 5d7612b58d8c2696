import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "../src/platform/services";

const TOKENS_KEY = "dev.tokens";

/** What a browser lacks: a keychain and the system's voice settings. */
export const BROWSER_STAND_INS: Pick<Services, "tokenStorage" | "openVoiceSettings"> = {
  tokenStorage: {
    loadTokens: async () => JSON.parse((await AsyncStorage.getItem(TOKENS_KEY)) ?? "null"),
    saveTokens: (tokens) => AsyncStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    deleteTokens: () => AsyncStorage.removeItem(TOKENS_KEY),
  },
  openVoiceSettings: async () => console.info("A phone opens its voice settings here."),
};
