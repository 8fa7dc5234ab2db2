import { fireEvent, screen } from "@testing-library/react-native";

import { fillField, flushUpdates, pressButton } from "@test/interactions";
import { buildPackage, PACKAGE_ID } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { PackageEditorScreen } from "./PackageEditorScreen";

async function renderEditor(items = ["Çorba", "Pilav", "Baklava"]) {
  const { getQueue } = await renderScreen(PackageEditorScreen, {
    params: { packageId: PACKAGE_ID },
    records: { packages: [buildPackage({ items })] },
  });
  async function savePackage() {
    await pressButton("Save package");
    return getQueue()[0]?.payload;
  }
  return { savePackage };
}

async function runAccessibilityAction(name: string, actionName: string) {
  fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await flushUpdates();
}

it("adds an item with the return key and clears the field for the next", async () => {
  await renderEditor();
  await fillField("New item", "Ayran");

  fireEvent(screen.getByLabelText("New item"), "submitEditing");
  await flushUpdates();

  expect(screen.getByLabelText("Item 4")).toHaveDisplayValue("Ayran");
  expect(screen.getByLabelText("New item")).toHaveDisplayValue("");
});

it("adds one item for each pasted line", async () => {
  await renderEditor();

  await fillField("New item", "- Ayran\n- Çay");

  expect(screen.getByLabelText("Item 5")).toHaveDisplayValue("Çay");
});

it("keeps the pasted lines that do not fit, and names the limit", async () => {
  await renderEditor(Array.from({ length: 59 }, () => "Meze"));

  await fillField("New item", "Ayran\nÇay\nKahve");

  expect(screen.getByLabelText("New item")).toHaveProp("value", "Çay\nKahve");
  expect(screen.getByText("A menu can have up to 60 items.")).toBeOnTheScreen();
});

it.each([
  ["a typed item that was not added", "New item", "Çay", ["Çorba", "Pilav", "Baklava", "Çay"]],
  ["an edited item", "Item 2", " İç pilav ", ["Çorba", "İç pilav", "Baklava"]],
  ["no emptied item", "Item 2", "", ["Çorba", "Baklava"]],
])("saves %s", async (_name, label, text, items) => {
  const { savePackage } = await renderEditor();

  await fillField(label, text);

  expect(await savePackage()).toEqual({ items });
});

describe("the card of a long menu", () => {
  const items = Array.from({ length: 10 }, (_, index) => `Meze ${index + 1}`);

  it("starts with a count in place of its last items", async () => {
    await renderEditor(items);

    expect(screen.getByText("and 3 more")).toBeOnTheScreen();
  });

  it("expands to show every item", async () => {
    await renderEditor(items);

    await pressButton("Show the whole card");

    expect(screen.getByText("Meze 10")).toBeOnTheScreen();
  });
});

it.each([
  ["Çorba", ["Pilav", "Baklava"]],
  ["Baklava", ["Çorba", "Pilav"]],
])("removes %s", async (item, items) => {
  const { savePackage } = await renderEditor();

  await pressButton(`Remove ${item}`);

  expect(await savePackage()).toEqual({ items });
});

it.each([
  ["Pilav", "moveUp", { items: ["Pilav", "Çorba", "Baklava"] }],
  ["Pilav", "moveDown", { items: ["Çorba", "Baklava", "Pilav"] }],
  ["Çorba", "moveUp", undefined],
  ["Baklava", "moveDown", undefined],
])("on %s, the accessibility action %s saves %j", async (item, actionName, expectedPayload) => {
  const { savePackage } = await renderEditor();

  await runAccessibilityAction(`Reorder ${item}`, actionName);

  expect(await savePackage()).toEqual(expectedPayload);
});

it("keeps an edit when the item moves", async () => {
  await renderEditor();
  await fillField("Item 2", "İç pilav");

  await runAccessibilityAction("Reorder İç pilav", "moveUp");

  expect(screen.getByLabelText("Item 1")).toHaveDisplayValue("İç pilav");
});

it.each([
  ["Add at least one item.", "Item 1", ""],
  ["Use at most 200 characters.", "Item 1", "a".repeat(201)],
  ["Use at most 200 characters.", "New item", "a".repeat(201)],
])("refuses to save with “%s” for %s", async (expectedMessage, label, text) => {
  const { savePackage } = await renderEditor(["Çorba"]);

  await fillField(label, text);

  expect(await savePackage()).toBeUndefined();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
