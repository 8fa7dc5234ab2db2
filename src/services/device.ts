import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import { getLocales } from "expo-localization";

import type { Device } from "./types";

export function createDevice(): Device {
  return { name: modelName, languageCode: getLocales()[0].languageCode, generateId: randomUUID };
}
