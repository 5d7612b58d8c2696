import { TEST_LOGIN } from "../../server/dev/testLogin";
import type { Device } from "./device";

export const DISPLAY_NAME = "Siu Ming";

export async function requestCode(device: Device) {
  await device.fillField("signIn.emailLabel", TEST_LOGIN.email);
  await device.tapButton("signIn.sendCode");
}

export async function submitCode(device: Device, code = TEST_LOGIN.code) {
  await device.fillField("signIn.codeLabel", code);
  await device.tapButton("signIn.title");
}

export async function submitDisplayName(device: Device, displayName: string) {
  await device.fillField("displayName.title", displayName);
  await device.tapButton("common.save");
}

/** Goes from any tab to the screen or dialog that follows a correct code. */
export async function signInFromProfile(device: Device) {
  await device.openTab("profile");
  await device.tapButton("profile.createAccount");
  await requestCode(device);
  await submitCode(device);
}

/** Goes from any tab to Profile, signed in as DISPLAY_NAME and synced. */
export async function createAccount(device: Device) {
  await signInFromProfile(device);
  await submitDisplayName(device, DISPLAY_NAME);
  await device.getByRole("heading", DISPLAY_NAME).waitFor();
  await device.getMessage("sync.synced").waitFor();
}

/** Goes from a fresh installation to Home, signed in to the existing account. */
export async function signInFromWelcome(device: Device) {
  await device.launchApp();
  await device.tapButton("welcome.signIn");
  await requestCode(device);
  await submitCode(device);
  await device.tapButton("voiceCheck.confirm");
}
