import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";

import { Button } from "./Button";

it("ignores a second tap while its action is pending", async () => {
  const onPress = jest.fn(() => new Promise(jest.fn()));
  await renderScreen(() => <Button label="Save" onPress={onPress} />);
  await pressButton("Save");

  await pressButton("Save");

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("accepts a tap after its action has finished", async () => {
  const onPress = jest.fn().mockResolvedValue(undefined);
  await renderScreen(() => <Button label="Save" onPress={onPress} />);
  await pressButton("Save");

  await pressButton("Save");

  expect(onPress).toHaveBeenCalledTimes(2);
});
