import AsyncStorage from "@react-native-async-storage/async-storage";

import { appearance } from "./appearance";
import { datePicker } from "./datePicker";
import { createDevice } from "./device";
import { fileCache } from "./fileCache";
import { filePicker } from "./filePicker";
import { haptics } from "./haptics";
import { links } from "./links";
import { network } from "./network";
import { notifications } from "./notifications";
import { secureStorage } from "./secureStorage";
import { createServerConnection } from "./server";
import { sharing } from "./sharing";
import type { Services } from "./types";

export function createDeviceServices(apiUrl: string): Services {
  return {
    server: createServerConnection(apiUrl),
    storage: AsyncStorage,
    secureStorage,
    network,
    device: createDevice(),
    appearance,
    haptics,
    links,
    sharing,
    filePicker,
    fileCache,
    notifications,
    datePicker,
  };
}
