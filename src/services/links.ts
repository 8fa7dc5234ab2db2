import { openSettings, openURL } from "expo-linking";

import type { Links } from "./types";

export const links: Links = {
  // `canOpenURL` is false for every scheme that the manifest omits. `openURL` needs no
  // declaration, and rejects when no app handles `url`.
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: () => openSettings(),
};
