import { useNavigation } from "@react-navigation/native";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, Platform } from "react-native";

import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { flushUpdates, pressButton } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";

import { Sheet } from "./Sheet";

const QUESTION = "Discard your changes?";

function FormSheet({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  useDiscardGuard(isDirty);
  return <Sheet title="Payment" onClose={() => navigation.goBack()} />;
}

/** Sends Android's back button, or VoiceOver's escape gesture on the sheet with `title`. */
async function sendBackAction(title: string) {
  if (Platform.OS === "android") act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  else fireEvent(screen.getByLabelText(title), "accessibilityEscape");
  await flushUpdates();
}

it("dismisses the keyboard of the screen beneath", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await renderScreen(() => <FormSheet isDirty={false} />);

  expect(dismissKeyboard).toHaveBeenCalled();
});

it("closes on the system's back action", async () => {
  const { isClosed } = await renderScreen(() => <FormSheet isDirty={false} />);

  await sendBackAction("Payment");

  expect(isClosed()).toBe(true);
});

describe("after the back action on an edited form", () => {
  async function openQuestion() {
    const view = await renderScreen(() => <FormSheet isDirty />);
    await sendBackAction("Payment");
    return view;
  }

  it("shows a screen reader only the question", async () => {
    await openQuestion();

    expect(screen.getByRole("heading")).toHaveTextContent(QUESTION);
  });

  it("closes only the question on a second back action", async () => {
    await openQuestion();

    await sendBackAction(QUESTION);

    expect(screen.getByRole("heading")).toHaveTextContent("Payment");
  });

  it("closes the sheet when the user discards", async () => {
    const { isClosed } = await openQuestion();

    await pressButton("Discard");

    expect(isClosed()).toBe(true);
  });
});
