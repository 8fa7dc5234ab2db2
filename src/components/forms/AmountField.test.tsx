import { screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";

import { fillField } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";

import { AmountField } from "./AmountField";

function AmountForm() {
  const [text, setText] = useState("150,000");
  return <AmountField label="Amount" value={text} onChange={setText} />;
}

it("respells a pasted amount", async () => {
  await renderScreen(AmountForm);

  await fillField("Amount", "12.500,75 TL");

  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("12,500.75");
});

it.each(["1.2.3", "-500", "500 €"])("refuses a pasted %j with a message", async (text) => {
  await renderScreen(AmountForm);

  await fillField("Amount", text);

  expect(screen.getByRole("alert")).toHaveTextContent(/^Enter an amount in lira/);
});

it("names the limit for a pasted amount above it", async () => {
  await renderScreen(AmountForm);

  await fillField("Amount", "9".repeat(30));

  expect(screen.getByRole("alert")).toHaveTextContent("Enter ₺1,000,000,000 or less.");
});

it("keeps the caret after a digit typed in the middle", async () => {
  await renderScreen(AmountForm);

  await fillField("Amount", "1570,000");

  expect(screen.getByDisplayValue("1,570,000")).toHaveProp("selection", { start: 4, end: 4 });
});

describe("a third digit after a separator", () => {
  async function typeAmount(keys: string) {
    await renderScreen(AmountForm);
    await fillField("Amount", "");
    await userEvent.type(screen.getByLabelText("Amount"), keys);
  }

  it.each(["12,500.755", "12.500,755", "12500.755"])("is refused in %j", async (keys) => {
    await typeAmount(keys);

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("12,500.755");
    expect(screen.getByRole("alert")).toHaveTextContent(/^Enter an amount in lira/);
  });

  it.each(["12,500,755", "12.500.755"])("completes a group in %j", async (keys) => {
    await typeAmount(keys);

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("12,500,755");
  });

  it("is refused after a pasted amount with kuruş", async () => {
    await renderScreen(AmountForm);
    await fillField("Amount", "12.500,75");

    await userEvent.type(screen.getByLabelText("Amount"), "5");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Enter an amount in lira/);
  });
});
