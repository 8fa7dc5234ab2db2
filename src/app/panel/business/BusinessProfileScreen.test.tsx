import { screen } from "@testing-library/react-native";

import { MAX_UPLOAD_BYTES } from "@/constants/limits";
import { buildErrorResponse } from "@test/FakeServer";
import { fillField, pressButton } from "@test/interactions";
import { buildBusiness } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { BusinessProfileScreen } from "./BusinessProfileScreen";

const records = { businesses: [buildBusiness({ phone: "+905420001122", logoId: "logo" })] };

it.each([
  ["Business name", "Gül Davet", { name: "Gül Davet" }],
  ["Phone", "0(212) 555 11 22", { phone: "+902125551122" }],
  ["Phone", " ", { phone: null }],
])("sends only %s after it is changed to “%s”", async (label, text, body) => {
  const responses = { "PATCH /business": buildBusiness() };
  const { services, isClosed } = await renderScreen(BusinessProfileScreen, { records, responses });
  await fillField(label, text);

  await pressButton("Save details");

  expect(services.server.requests).toContainEqual({ route: "PATCH /business", body });
  expect(isClosed()).toBe(true);
});

it("refuses an invalid phone number", async () => {
  await renderScreen(BusinessProfileScreen);
  await fillField("Phone", "123");

  await pressButton("Save details");

  expect(screen.getByText(/Enter a valid phone number/)).toBeOnTheScreen();
});

it("keeps the edits when the server cannot be reached", async () => {
  await renderScreen(BusinessProfileScreen, { isOnline: false });
  await fillField("Address", "Bağdat Caddesi 1");

  await pressButton("Save details");

  expect(await screen.findByText(/Check your internet/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Address")).toHaveDisplayValue("Bağdat Caddesi 1");
});

it.each([
  ["an unreadable image", 1, /That image can’t be read/],
  ["an image over the limit", MAX_UPLOAD_BYTES + 1, /That is too large/],
])("explains why %s is refused", async (_name, byteCount, expectedMessage) => {
  const responses = { "PUT /business/logo": buildErrorResponse(422, "invalid_image") };
  const { services } = await renderScreen(BusinessProfileScreen, { responses });
  const content = new Blob(["a".repeat(byteCount)]);
  services.filePicker.pickImage.mockResolvedValue({ name: "logo.png", content });

  await pressButton("Add a logo");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("removes the logo after a confirmation", async () => {
  const { services } = await renderScreen(BusinessProfileScreen, { records });
  await pressButton("Remove logo");

  await pressButton("Remove logo");

  expect(services.server.requests.at(-1)?.route).toBe("DELETE /business/logo");
});

it("shows only the preview to a read-only business", async () => {
  const businesses = [buildBusiness({ status: "expired" })];
  await renderScreen(BusinessProfileScreen, { records: { businesses } });

  expect(screen.getByText("LALE DAVET")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Save details|Add a logo/ })).toBeNull();
});
