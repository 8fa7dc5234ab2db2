import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";

import { useSyncStatus } from "@/contexts/store";

import { Banner } from "./Banner";

/** Names what needs a connection. Renders nothing while the device is online. */
export function OfflineBanner({ title }: { title: string }): ReactNode {
  const isOnline = useSyncStatus((status) => status.isOnline);
  return isOnline ? null : <Banner tone="action" icon={CloudOff} title={title} />;
}
