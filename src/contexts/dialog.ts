import { createContext, type ReactNode } from "react";

import { useRequiredContext } from "./useRequiredContext";

export interface DialogActions {
  /** Shows a `<Sheet>` over the current screen. Its props are fixed, so it keeps its own state. */
  showDialog: (dialog: ReactNode) => void;
  hideDialog: () => void;
}

export const DialogContext = createContext<DialogActions | null>(null);

export function useDialog(): DialogActions {
  return useRequiredContext(DialogContext, "OverlayHost");
}
