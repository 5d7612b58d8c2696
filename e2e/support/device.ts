import type { ConsoleMessage, Locator, Page } from "@playwright/test";
import type { StorageMode, VoiceMode } from "../../dev/switches";
import type { Language } from "../../src/domain/content";
import type { MessageKey } from "../../src/i18n/messages";
import { createTranslator, type Translator } from "../../src/i18n/translator";

type Role = Parameters<Page["getByRole"]>[0];
type Name = string | RegExp;
type MessageParameters = Parameters<Translator["translate"]>[1];

/** The dev entry's URL switches. */
export interface Switches {
  voices?: VoiceMode;
  days?: number;
  history?: number;
  storage?: StorageMode;
}

const LAUNCH_TIMEOUT_MS = 120_000;

/** Matches a name that begins with `text`. Accessible names turn no-break spaces into spaces. */
export function matchPrefix(text: string) {
  const pattern = text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&").replace(/\s/g, "\\s");
  return new RegExp(`^${pattern}`);
}

/** Runs in the page. Returns true if any scroll view moved. */
function scrollViewsTo(edge: "start" | "end") {
  const root = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
  return [...root.querySelectorAll("div:not([aria-hidden=true] *)")]
    .filter((element) => ["auto", "scroll"].includes(getComputedStyle(element).overflowY))
    .some((element) => {
      const previousOffset = element.scrollTop;
      element.scrollTop = edge === "end" ? element.scrollHeight : 0;
      return element.scrollTop !== previousOffset;
    });
}

/** One installation of the app: a browser context with its own storage. */
export class Device {
  readonly translator: Translator;
  readonly translate: Translator["translate"];
  /** Page errors and unexpected console errors. */
  readonly errors: string[] = [];
  /** What the speech stand-in was asked to say, oldest first. */
  readonly utterances: { text: string; rate: number }[] = [];
  private readonly expectedFailures: { urlPrefix: string; reason: string }[] = [];

  constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly apiUrl: string,
  ) {
    this.translator = createTranslator(language);
    this.translate = this.translator.translate;
    page.on("pageerror", (error) => this.errors.push(error.stack ?? error.message));
    page.on("console", (message) => this.recordConsoleMessage(message));
  }

  private recordConsoleMessage(message: ConsoleMessage) {
    const text = message.text();
    const speechMatch = text.match(/^Speaking at rate (.+?): (.+)$/);
    if (speechMatch) this.utterances.push({ text: speechMatch[2], rate: Number(speechMatch[1]) });
    if (message.type() !== "error") return;
    const { url } = message.location();
    const isExpected = this.expectedFailures.some(
      ({ urlPrefix, reason }) => url.startsWith(urlPrefix) && text.includes(reason),
    );
    if (!isExpected) this.errors.push(`${text} (${url})`);
  }

  private buildUrl(switches: Switches) {
    const entries = Object.entries({ ...switches, api: this.apiUrl });
    const query = new URLSearchParams(entries.map(([name, value]) => [name, String(value)]));
    return `${process.env.WEB_URL}/?${query}`;
  }

  /** Starts or restarts the app, without waiting for its first screen. */
  async loadApp(switches: Switches = {}) {
    await this.page.goto(this.buildUrl(switches), { waitUntil: "commit" });
  }

  /** Starts or restarts the app. Stored data survives. */
  async launchApp(switches: Switches = {}) {
    await this.loadApp(switches);
    await this.page.getByRole("button").first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Changes the `storage` switch of the running app. */
  async setStorageMode(storage: StorageMode | null) {
    const url = this.buildUrl(storage ? { storage } : {});
    await this.page.evaluate((newUrl) => history.replaceState(null, "", newUrl), url);
  }

  /** Makes the next screen that formats a number throw while it renders. */
  async breakRendering() {
    this.expectedFailures.push({ urlPrefix: "", reason: "Simulated rendering error" });
    await this.page.evaluate(() => {
      Object.defineProperty(Intl.NumberFormat.prototype, "format", {
        get() {
          throw new Error("Simulated rendering error");
        },
      });
    });
  }

  private allowDisconnectedRequests() {
    this.expectedFailures.push({ urlPrefix: this.apiUrl, reason: "ERR_INTERNET_DISCONNECTED" });
  }

  /** Fails every API request. Unlike `setOffline`, it lets the app restart. */
  async blockApi() {
    this.allowDisconnectedRequests();
    await this.page.route(`${this.apiUrl}/**`, (route) => route.abort("internetdisconnected"));
  }

  /** Also tells the app that connectivity has changed. */
  async setOffline(isOffline: boolean) {
    this.allowDisconnectedRequests();
    await this.page.context().setOffline(isOffline);
  }

  /** Permits the browser's console error for a response to `apiPath` with a 4xx or 5xx `status`. */
  allowRefusal(apiPath: string, status: number) {
    this.expectedFailures.push({ urlPrefix: this.apiUrl + apiPath, reason: `status of ${status}` });
  }

  /** Takes the last match, because an open dialog or sheet follows its screen in the document. */
  getByRole(role: Role, name: Name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getButton(key: MessageKey, parameters?: MessageParameters) {
    return this.getByRole("button", this.translate(key, parameters));
  }

  /** Leaves out the screens below the current one, which stay mounted. */
  private keepCurrentScreen(locator: Locator) {
    return locator.and(this.page.locator(":not([aria-hidden=true] *)")).last();
  }

  getByText(text: Name) {
    return this.keepCurrentScreen(this.page.getByText(text, { exact: true }));
  }

  getByLabel(label: Name) {
    return this.keepCurrentScreen(this.page.getByLabel(label, { exact: true }));
  }

  getMessage(key: MessageKey, parameters?: MessageParameters) {
    return this.getByText(this.translate(key, parameters));
  }

  /** Finds a tile or row that is labelled "name: value". */
  getValue(key: MessageKey, value: string | number) {
    const text = typeof value === "number" ? this.translator.formatNumber(value) : value;
    return this.getByLabel(`${this.translate(key)}: ${text}`);
  }

  /** Waits for transitions first, because a control that moves under the pointer gets no click. */
  async tapControl(control: Locator) {
    await control.waitFor();
    await this.waitForIdle();
    await control.click();
  }

  async tapButton(key: MessageKey, parameters?: MessageParameters) {
    await this.tapControl(this.getButton(key, parameters));
  }

  /** Taps a card or row whose name begins with `text`. */
  async tapRow(text: string, role: Role = "button") {
    await this.tapControl(this.getByRole(role, matchPrefix(text)));
  }

  async openRow(key: MessageKey) {
    await this.tapRow(this.translate(key));
  }

  async openTab(name: "home" | "categories" | "leaderboard" | "profile") {
    await this.tapControl(this.getByRole("tab", this.translate(`tabs.${name}`)));
  }

  async fillField(key: MessageKey, text: string) {
    await this.getByRole("textbox", this.translate(key)).fill(text);
  }

  /** Scrolls the topmost screen, dialog or sheet. Returns false if it was already at `edge`. */
  async scrollTo(edge: "start" | "end") {
    let hasMoved = false;
    // A virtualized list learns its full height only as it scrolls.
    while (await this.page.evaluate(scrollViewsTo, edge)) {
      hasMoved = true;
      await this.waitForIdle();
    }
    return hasMoved;
  }

  /** Resolves when the document has had no change and no finite animation for several frames. */
  async waitForIdle() {
    await this.page.evaluate(async () => {
      const IDLE_FRAME_COUNT = 6;
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => (idleFrameCount = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (idleFrameCount < IDLE_FRAME_COUNT) {
        await new Promise(requestAnimationFrame);
        const isAnimating = document
          .getAnimations()
          .some(
            ({ playState, effect }) =>
              playState === "running" && effect?.getTiming().iterations !== Infinity,
          );
        idleFrameCount = isAnimating ? 0 : idleFrameCount + 1;
      }
      observer.disconnect();
    });
  }
}
