import { screen } from "@testing-library/react-native";

import { Button } from "@/components/Button";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";
import { buildBookingUpdate } from "@test/sync/changes";

import { useSaveChanges } from "./useSaveChanges";

function renderSaveButton(notes: string) {
  function SaveButton() {
    const saveChanges = useSaveChanges();
    return <Button label="Save" onPress={() => saveChanges([buildBookingUpdate({ notes })])} />;
  }
  return renderScreen(SaveButton);
}

it("asks for free storage when the write fails", async () => {
  const { services } = await renderSaveButton("No fireworks");
  jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk full"));

  await pressButton("Save");

  expect(screen.getByText(/Free up some storage/)).toBeOnTheScreen();
});

it("asks to send the waiting changes when the queue is full", async () => {
  await renderSaveButton("a".repeat(2_000_000));

  await pressButton("Save");

  expect(screen.getByText(/^Too many changes are waiting/)).toBeOnTheScreen();
});
