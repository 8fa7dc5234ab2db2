import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Component, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook } from "@/contexts/theme";

import { EmptyState } from "./states";

/** Offers a restart of the interface after a render error, which would otherwise close the app. */
export class ErrorBoundary extends Component<PropsWithChildren<{ onError: () => void }>> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function RenderErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t("errors.crashTitle")}
        message={t("errors.crashMessage")}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.backgroundTop },
}));
