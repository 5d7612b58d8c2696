import { act, fireEvent, screen } from "@testing-library/react-native";
import type { ReactTestInstance } from "react-test-renderer";
import type { Messages, MessageKey } from "../../../src/i18n/messages";
import { flushUpdates, translate } from "./app";

type MessageParameters = Record<string, string | number>;

/** A tab has the role "tab" on Android and "button" on iOS. */
export const CONTROL_ROLE = /^(button|tab|radio|switch)$/;

export const getControl = (name: string) => screen.getByRole(CONTROL_ROLE, { name });

export const getButton = (key: MessageKey, parameters?: MessageParameters) =>
  getControl(translate(key, parameters));

export const listButtons = (key: MessageKey) =>
  screen.queryAllByRole("button", { name: translate(key) });

export const queryMessage = (key: MessageKey, parameters?: MessageParameters) =>
  screen.queryByText(translate(key, parameters));

export const getMessage = (key: MessageKey, parameters?: MessageParameters) =>
  screen.getByText(translate(key, parameters));

export const getHeading = (key: MessageKey) =>
  screen.getByRole("heading", { name: translate(key) });

/** Finds a counter or a row whose label is "name: value". */
export const getValue = (key: MessageKey, value: string | number) =>
  screen.getByLabelText(`${translate(key)}: ${value}`);

/** Finds the position of a card or a question in the header. */
export const getPosition = (count: number, total: number) =>
  screen.getByLabelText(translate("common.countOfTotal", { count, total }));

export async function pressElement(element: ReactTestInstance) {
  expect(element).toBeEnabled();
  fireEvent.press(element);
  await flushUpdates();
}

/** The second press arrives before the write of the first has finished. */
export async function pressTwice(element: ReactTestInstance, secondElement = element) {
  fireEvent.press(element);
  fireEvent.press(secondElement);
  await flushUpdates();
}

export const pressControl = (name: string) => pressElement(getControl(name));

export const pressButton = (key: MessageKey, parameters?: MessageParameters) =>
  pressElement(getButton(key, parameters));

export const openTab = (name: keyof Messages["tabs"]) => pressButton(`tabs.${name}`);

export async function openProfileRow(key: MessageKey) {
  await openTab("profile");
  await pressButton(key);
}

export async function chooseSetting(key: MessageKey, optionName: string) {
  await pressButton(key);
  await pressElement(screen.getByRole("radio", { name: optionName }));
}

export async function typeText(labelKey: MessageKey, text: string) {
  fireEvent.changeText(screen.getByLabelText(translate(labelKey)), text);
  await flushUpdates();
}

export async function searchFor(query: string) {
  await pressButton("search.title");
  await typeText("search.title", query);
}

/** Presses while the write is pending, and again while the screen is sliding out. */
export async function pressRepeatedly(element: ReactTestInstance) {
  fireEvent.press(element);
  fireEvent.press(element);
  await act(() => new Promise<void>(setImmediate));
  expect(element).toBeOnTheScreen();
  fireEvent.press(element);
  await flushUpdates();
}
