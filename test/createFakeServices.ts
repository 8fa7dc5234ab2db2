import { randomUUID } from "node:crypto";

import type { Notifications, Services } from "@/services/types";

import { FakeNetwork } from "./FakeNetwork";
import { type FakeResponses, FakeServer } from "./FakeServer";
import { FakeStorage } from "./FakeStorage";

export const FakeDatePicker = () => null;

export interface FakeServiceOptions {
  isOnline?: boolean;
  languageCode?: string;
  responses?: FakeResponses;
}

const createAsyncMock = (result?: unknown) => jest.fn().mockResolvedValue(result);

export function createFakeServices({
  isOnline,
  languageCode = "en",
  responses,
}: FakeServiceOptions = {}) {
  const network = new FakeNetwork(isOnline);
  const notifications: jest.Mocked<Notifications> = {
    configure: createAsyncMock(),
    getPermission: createAsyncMock("granted"),
    requestPermission: createAsyncMock("granted"),
    getPushToken: createAsyncMock(null),
    replaceScheduled: createAsyncMock(),
    presentNow: createAsyncMock(),
    clearAll: createAsyncMock(),
    subscribeToTaps: jest.fn().mockReturnValue(jest.fn()),
  };
  return {
    network,
    notifications,
    server: new FakeServer(network, { ...responses }),
    storage: new FakeStorage(),
    secureStorage: new FakeStorage(),
    device: { name: "Test phone", languageCode, generateId: randomUUID },
    appearance: { setTheme: jest.fn(), setWindowColor: jest.fn() },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    links: { openUrl: createAsyncMock(), openAppSettings: createAsyncMock() },
    sharing: {
      copyText: createAsyncMock(),
      shareText: createAsyncMock(),
      shareWorkbook: createAsyncMock(),
      sharePdf: createAsyncMock(),
      shareViewImage: createAsyncMock(),
    },
    filePicker: { pickSpreadsheet: createAsyncMock(null), pickImage: createAsyncMock(null) },
    fileCache: { deleteFiles: jest.fn() },
    datePicker: { presentation: "dialog", Component: FakeDatePicker },
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
