import path from "node:path";
import type { Locator, Page } from "@playwright/test";
import type { Device } from "../support/device";
import { expect, test as baseTest } from "../support/fixtures";
import { findLayoutProblems } from "./layoutProblems";

const SCREENSHOT_DIRECTORY = path.join(__dirname, "../../screenshots");

async function saveScreenshot(page: Page, name: string) {
  const directory = path.join(SCREENSHOT_DIRECTORY, test.info().project.name);
  await page.screenshot({ path: path.join(directory, `${name}.png`) });
  expect.soft(await page.evaluate(findLayoutProblems), `layout of ${name}`).toEqual([]);
}

/**
 * Waits for `landmark`, then saves <name>.png, and <name>-end.png if the screen scrolls.
 * A layout problem fails the test without stopping it.
 */
export async function captureScreen(device: Device, name: string, landmark: Locator) {
  const { page } = device;
  await landmark.waitFor();
  await page.mouse.move(0, 0);
  await device.waitForIdle();
  await device.scrollTo("start");
  await saveScreenshot(page, name);
  if (!(await device.scrollTo("end"))) return;
  await saveScreenshot(page, `${name}-end`);
  await device.scrollTo("start");
}

/** Captures a toast, then waits until it has gone, so that it covers no later screenshot. */
export async function captureToast(device: Device, name: string) {
  const toast = device.page.getByRole("alert");
  await toast.waitFor();
  await device.waitForIdle();
  await saveScreenshot(device.page, name);
  await toast.waitFor({ state: "detached" });
}

export const test = baseTest.extend<{ safeAreaInsets: { top: number; bottom: number } }>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  async page({ page, safeAreaInsets }, provide) {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
    await provide(page);
  },
});
