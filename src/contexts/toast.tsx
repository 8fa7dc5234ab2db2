import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from "react";
import { AccessibilityInfo } from "react-native";

import { useServices } from "./services";
import { useRequiredContext } from "./useRequiredContext";

const TOAST_DURATIONS_MS = { success: 2_500, error: 5_000 };

interface Toast {
  kind: "success" | "error";
  message: string;
}

interface ToastActions {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
}

export const CurrentToastContext = createContext<Toast | null>(null);
const ToastActionsContext = createContext<ToastActions | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { haptics } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);

  const actions = useMemo<ToastActions>(
    () => ({
      showSuccess(message) {
        haptics.playSuccess();
        setToast({ kind: "success", message });
      },
      showError(message) {
        haptics.playError();
        setToast({ kind: "error", message });
      },
    }),
    [haptics],
  );

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastActionsContext, "ToastProvider");
}
