import assert from "node:assert/strict";

import { render } from "@testing-library/react-native";
import { createRef } from "react";
import { ScrollView, TextInput } from "react-native";
import { KeyboardController, KeyboardEvents } from "react-native-keyboard-controller";

import { SheetScroll } from "./SheetScroll";

function renderFocusedInput(inputY: number) {
  const inputRef = createRef<TextInput>();
  render(
    <SheetScroll>
      <TextInput ref={inputRef} />
    </SheetScroll>,
  );
  assert.ok(inputRef.current);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(inputRef.current);
  jest
    .spyOn(inputRef.current, "measureLayout")
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, inputY, 300, 48));
}

it("scrolls to the focused input's label once the keyboard is open", () => {
  const addListener = jest.spyOn(KeyboardEvents, "addListener");
  const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo");
  renderFocusedInput(400);

  addListener.mock.lastCall?.[1](KeyboardController.state());

  expect(scrollTo).toHaveBeenCalledWith({ y: 360 });
});
