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
  const deviceServices = createDeviceServices(apiUrl);

  return {
    ...deviceServices,
    ...recordingServices,
    secureStorage: fakeSecureStorage,
    network: fakeNetwork,
    appearance: { ...deviceServices.appearance, setTheme: () => undefined },
    haptics: fakeHaptics,
    filePicker: fakeFilePicker,
    fileCache: { deleteFiles: () => undefined },
    datePicker: { presentation: "inline", Component: FakeDatePicker },
  };
}
