import type { ReactNode } from "react";

import { Screen, type ScreenProps } from "@/components/screen/Screen";

import { SyncBanner } from "./sync/components/SyncBanner";
import { TrialBanner } from "./trial/components/TrialBanner";

/** The frame of a screen that the side menu opens: the menu button, then the trial and sync banners. */
export function DrawerScreen({
  toolbar,
  ...screenProps
}: Omit<ScreenProps, "leadingButton">): ReactNode {
  return (
    <Screen
      {...screenProps}
      leadingButton="menu"
      toolbar={
        <>
          <TrialBanner />
          <SyncBanner />
          {toolbar}
        </>
      }
    />
  );
}
