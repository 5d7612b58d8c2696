import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from "../api/authSession";

export type { TokenStorage } from "../api/authSession";

const TOKENS_KEY = "tokens";

/** One keychain entry holds both tokens, so that a rotation is atomic. */
export const secureTokenStorage: TokenStorage = {
  loadTokens: async () => JSON.parse((await SecureStore.getItemAsync(TOKENS_KEY)) ?? "null"),
  saveTokens: (tokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
      // A session that a backup copied to a second phone would end at the first rotation.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY),
};
