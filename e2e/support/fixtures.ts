import { test as baseTest, expect, type Page } from "@playwright/test";
import type { Language } from "../../src/domain/content";
import { startApiServer, type ApiServer } from "./apiServer";
import { Device } from "./device";

interface TestFixtures {
  /** A fresh installation that cannot reach the API. */
  offlineDevice: Device;
  /** The real server, with no accounts. */
  server: ApiServer;
  /** A fresh installation that talks to `server`. */
  device: Device;
  secondDevice: Device;
}

const SERVER_START_TIMEOUT_MS = 120_000;

/** Fails the test if the app logged an error. */
async function provideDevice(device: Device, provide: (device: Device) => Promise<void>) {
  await provide(device);
  expect(device.errors, "console and page errors").toEqual([]);
}

/** Each project's `locale` is the code of an interface language, which the app then picks. */
function createDevice(page: Page, locale: string | undefined, apiUrl: string) {
  return new Device(page, locale as Language, apiUrl);
}

export const test = baseTest.extend<TestFixtures, { workerServer: ApiServer }>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, provide) => {
      const server = await startApiServer();
      await provide(server);
      await server.stopServer();
    },
    { scope: "worker", timeout: SERVER_START_TIMEOUT_MS },
  ],

  async server({ workerServer }, provide) {
    await workerServer.queryRows("DELETE FROM users");
    await provide(workerServer);
  },

  async offlineDevice({ page, locale }, provide) {
    const device = createDevice(page, locale, `${process.env.WEB_URL}/api`);
    await device.blockApi();
    await provideDevice(device, provide);
  },

  async device({ page, locale, server }, provide) {
    await provideDevice(createDevice(page, locale, server.url), provide);
  },

  async secondDevice({ browser, locale, server }, provide) {
    const page = await browser.newPage();
    await provideDevice(createDevice(page, locale, server.url), provide);
    await page.close();
  },
});

export { expect };
