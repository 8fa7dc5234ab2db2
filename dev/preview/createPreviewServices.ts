import { createDeviceServices } from "@/services/createDeviceServices";
import type { Services } from "@/services/types";

import { FakeDatePicker } from "./FakeDatePicker";
import { FakeLinks } from "./FakeLinks";
import { FakeNotifications } from "./FakeNotifications";
import { FakeSharing } from "./FakeSharing";
import { fakeFilePicker } from "./fakeFilePicker";
import { fakeHaptics } from "./fakeHaptics";
import { fakeNetwork } from "./fakeNetwork";
import { fakeSecureStorage } from "./fakeSecureStorage";

/** Replaces the services that a browser lacks, and exposes their records as `window.telliPreview`. */
export function createPreviewServices(apiUrl: string): Services {
  const recordingServices = {
    links: new FakeLinks(),
    sharing: new FakeSharing(),
    notifications: new FakeNotifications(window.telliPreviewOptions ?? {}),
  };
  window.telliPreview = recordingServices;

  return {
    ...createDeviceServices(apiUrl),
    ...recordingServices,
    secureStorage: fakeSecureStorage,
    network: fakeNetwork,
    haptics: fakeHaptics,
    filePicker: fakeFilePicker,
    datePicker: { presentation: "inline", Component: FakeDatePicker },
  };
}
