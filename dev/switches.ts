import * as Linking from "expo-linking";

export type VoiceMode = "device" | "cantonese" | "none" | "failing" | "hanging";
export type StorageMode = "failing" | "hanging";

export interface DevSwitches {
  voices: VoiceMode | undefined;
  /** Added to the device's clock. */
  days: number;
  apiUrl: string | undefined;
  /** The length of the sample history that a guest with no XP gets. */
  historyDayCount: number;
  storage: StorageMode | undefined;
}

/** Reads the query of the URL that opened the app, for example `?voices=none&days=1`. */
export function readSwitches(): DevSwitches {
  const query = new URL(Linking.getLinkingURL() ?? "exp://app").searchParams;
  return {
    voices: (query.get("voices") ?? undefined) as VoiceMode | undefined,
    days: Number(query.get("days") ?? 0),
    apiUrl: query.get("api") ?? undefined,
    historyDayCount: Number(query.get("history") ?? 0),
    storage: (query.get("storage") ?? undefined) as StorageMode | undefined,
  };
}
