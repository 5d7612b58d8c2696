import { format } from "node:util";
import { Dimensions } from "react-native";
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// Jest has no layout engine, so FlashList gets the sizes of a phone screen and of a row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

// React Navigation's stack and the progress ring use deprecated APIs, and warn on every render.
const KNOWN_WARNING_PATTERN = /InteractionManager has been deprecated|createAnimatedPropAdapter/;
const printWarning = console.warn;
console.warn = (...args) => {
  if (!KNOWN_WARNING_PATTERN.test(format(...args))) printWarning(...args);
};

// A test that expects an error replaces this implementation with its own.
let errorMessages: string[];

beforeEach(() => {
  errorMessages = [];
  jest.spyOn(console, "error").mockImplementation((...args) => errorMessages.push(format(...args)));
});

afterEach(() => expect(errorMessages).toEqual([]));
