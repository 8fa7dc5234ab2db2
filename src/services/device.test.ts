import { createDevice } from "./device";

jest.mock("expo-device", () => ({ modelName: "Pixel 9", deviceName: "Ayşe's phone" }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "tr" }, { languageCode: "en" }],
}));

it("uses the model name, not the name that the user gave the phone", () => {
  expect(createDevice().name).toBe("Pixel 9");
});

it("uses the first preferred language", () => {
  expect(createDevice().languageCode).toBe("tr");
});
