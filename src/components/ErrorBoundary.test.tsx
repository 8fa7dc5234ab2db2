import { screen } from "@testing-library/react-native";

import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";

import { AppText } from "./AppText";
import { ErrorBoundary } from "./ErrorBoundary";

it("renders its children again after a retry", async () => {
  jest.spyOn(console, "error").mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error("render failed");
    return <AppText>Recovered</AppText>;
  }
  await renderScreen(() => (
    <ErrorBoundary onError={jest.fn()}>
      <Content />
    </ErrorBoundary>
  ));
  shouldThrow = false;

  await pressButton("Try again");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
