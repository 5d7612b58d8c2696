import type { Phrase } from "../../src/domain/content";
import type { MessageKey } from "../../src/i18n/messages";
import { matchPrefix, type Device } from "./device";

/** Waits for the transition, so that the next action finds the screen below. */
export async function goBack(device: Device, key: MessageKey = "common.back") {
  await device.tapButton(key);
  await device.waitForIdle();
}

export function getPhraseRow(
  device: Device,
  { hanzi, jyutping }: Pick<Phrase, "hanzi" | "jyutping">,
) {
  return device.getByRole("button", matchPrefix(`${hanzi} ${jyutping} `));
}

export async function typeQuery(device: Device, query: string) {
  await device.page.getByRole("searchbox").fill(query);
}

/** Goes from Search to the detail of `phrase`. */
export async function openSearchResult(device: Device, phrase: Phrase) {
  await typeQuery(device, phrase.hanzi);
  await device.tapControl(getPhraseRow(device, phrase));
  await device.getMessage("phraseDetail.reviewStatus").waitFor();
}

/** Picks an option in one of Profile's sheets. */
export async function chooseSetting(device: Device, settingKey: MessageKey, optionKey: MessageKey) {
  await device.openTab("profile");
  await device.openRow(settingKey);
  await device.tapRow(device.translate(optionKey), "radio");
  const rowName = `${device.translate(settingKey)}, ${device.translate(optionKey)}`;
  await device.getByRole("button", rowName).waitFor();
}
