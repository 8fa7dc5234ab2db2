import { screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { ScreenStackItem } from "react-native-screens";

import { colorsByScheme } from "@/constants/theme";
import { pressButton, pressControl } from "@test/interactions";
import { HALL_ID, TODAY } from "@test/records";
import { renderApp } from "@test/renderApp";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

function listPresentations() {
  return screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .map(({ props }): unknown => props.stackPresentation);
}

it("hides the splash screen", async () => {
  jest.mocked(SplashScreen.hide).mockClear();

  await renderApp();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it("passes the chosen theme to the system", async () => {
  const { services, openRoute } = await renderApp();
  await openRoute("Main", { screen: "Settings" });

  await pressControl("radio", "Dark");

  expect(services.appearance.setTheme).toHaveBeenLastCalledWith("dark");
  expect(services.appearance.setWindowColor).toHaveBeenLastCalledWith(
    colorsByScheme.dark.backgroundBottom,
  );
});

it("deletes picked and shared files on sign-out", async () => {
  const { services, openRoute } = await renderApp();
  await openRoute("Account");
  await pressButton("Sign out");

  await pressButton("Sign out");

  expect(services.fileCache.deleteFiles).toHaveBeenCalled();
});

it("pushes a screen that follows another screen", async () => {
  const { openRoute } = await renderApp();

  await openRoute("Notifications");

  expect(listPresentations()).toEqual(["push", "push"]);
});

it("presents a screen that follows a sheet at full size", async () => {
  const { openRoute } = await renderApp();
  await openRoute("Day", { date: TODAY, hallId: HALL_ID });

  await openRoute("Notifications");

  expect(listPresentations()).toEqual(["push", "transparentModal", "fullScreenModal"]);
});

it("pushes a screen that replaces a sheet", async () => {
  const { openRoute } = await renderApp();
  await openRoute("Day", { date: TODAY, hallId: HALL_ID });

  await pressButton("Book: Evening");

  expect(listPresentations()).toEqual(["push", "push"]);
});
