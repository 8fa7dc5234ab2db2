import { screen } from "@testing-library/react-native";
import { useState } from "react";

import { Button } from "@/components/Button";
import { fillField, pressButton } from "@test/interactions";
import { BOOKING_ID, buildMember, buildPackagePrice, PACKAGE_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { usePriceForm } from "../usePriceForm";

import { PriceFields } from "./PriceFields";

const records = { packagePrices: [buildPackagePrice({ pricePerGuest: 950_00 })] };

function NewBookingForm() {
  const [value, setValue] = useState(usePriceForm(BOOKING_ID).defaultValue);
  const [guestCount, setGuestCount] = useState(400);
  return (
    <>
      <Button label="500 guests" onPress={() => setGuestCount(500)} />
      <PriceFields
        bookingId={BOOKING_ID}
        packageId={PACKAGE_ID}
        guestCount={guestCount}
        value={value}
        onChange={setValue}
      />
    </>
  );
}

it("fills a new booking's total from its guests and package", async () => {
  await renderScreen(NewBookingForm, { records });

  expect(screen.getByLabelText("Total")).toHaveDisplayValue("380,000");
  expect(screen.getByText("400 guests × ₺950 per guest")).toBeOnTheScreen();
});

it("follows the guest count until a total is typed", async () => {
  await renderScreen(NewBookingForm, { records });

  await pressButton("500 guests");

  expect(screen.getByLabelText("Total")).toHaveDisplayValue("475,000");
});

it.each(["365,500", ""])("never overwrites a typed total of %j", async (text) => {
  await renderScreen(NewBookingForm, { records });
  await fillField("Total", text);

  await pressButton("500 guests");

  expect(screen.getByLabelText("Total")).toHaveDisplayValue(text);
});

it("shows staff no field", async () => {
  await renderScreen(NewBookingForm, { records: { members: [buildMember({ role: "staff" })] } });

  expect(screen.queryByLabelText("Total")).toBeNull();
});
