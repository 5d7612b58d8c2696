import { act } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, Platform } from "react-native";
import { flushUpdates, startApp } from "./helpers/app";
import { getHeading, getPosition, pressButton, queryMessage } from "./helpers/controls";

async function startAppWithFailingLesson() {
  const device = await startApp();
  await pressButton("home.continueLesson");
  device.connection.failingStatementPattern = /lesson_sessions/;
}

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await flushUpdates();
}

test("the save error dismisses the keyboard, which would cover its buttons", async () => {
  await startAppWithFailingLesson();
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await pressButton("common.next");

  expect(getHeading("saveError.title")).toBeOnTheScreen();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "android") {
  test("the back button closes the save error and keeps the screen behind it", async () => {
    await startAppWithFailingLesson();
    await pressButton("common.next");

    await pressHardwareBack();

    expect(queryMessage("saveError.title")).toBeNull();
    expect(getPosition(1, 10)).toBeOnTheScreen();
  });

  test("the back button leaves the screen once the save error is closed", async () => {
    await startAppWithFailingLesson();
    await pressButton("common.next");
    await pressButton("common.notNow");

    await pressHardwareBack();

    expect(queryMessage("home.continueLesson")).toBeOnTheScreen();
  });
}
