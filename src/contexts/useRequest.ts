import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

export interface RequestState {
  /** Never rejects, and does nothing while an earlier call is pending. */
  sendRequest: () => Promise<void>;
  clearError: () => void;
  isPending: boolean;
  error: Error | null;
}

/** Tracks an action that needs a connection and that a button or a return key can start. */
export function useRequest(mutationFn: () => Promise<unknown>): RequestState {
  const { mutateAsync, reset, isPending, error } = useMutation({ mutationFn });
  // A second call can arrive before `isPending` renders.
  const isPendingRef = useRef(false);

  async function sendRequest(): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    await Promise.allSettled([mutateAsync()]);
    isPendingRef.current = false;
  }

  return { sendRequest, clearError: reset, isPending, error };
}
