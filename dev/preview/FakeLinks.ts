import type { Links } from "@/services/types";

import type { LinkRecords } from "./types";

/** Records and logs links instead of opening them. */
export class FakeLinks implements Links, LinkRecords {
  openedUrls: string[] = [];
  appSettingsOpenCount = 0;

  openUrl: Links["openUrl"] = (url) => {
    this.openedUrls.push(url);
    console.info(`[preview] Open URL: ${url}`);
    return Promise.resolve();
  };

  openAppSettings: Links["openAppSettings"] = () => {
    this.appSettingsOpenCount += 1;
    console.info("[preview] Open the app's system settings");
    return Promise.resolve();
  };
}
