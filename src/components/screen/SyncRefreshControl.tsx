import { type ReactNode, useState } from "react";
import { RefreshControl, type ViewProps } from "react-native";

import { useSyncEngine } from "@/contexts/store";
import { useColors } from "@/contexts/theme";

/** Pull-to-refresh. On Android the scroll view passes itself in through `viewProps.children`. */
export function SyncRefreshControl(viewProps: ViewProps): ReactNode {
  const colors = useColors();
  const { syncLoop } = useSyncEngine();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshData(): void {
    setIsRefreshing(true);
    void syncLoop.requestSync().then(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.surface}
      {...viewProps}
    />
  );
}
