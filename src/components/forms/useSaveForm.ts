import { useRef } from "react";

import { type SaveChanges, useSaveChanges } from "@/contexts/useSaveChanges";

import { useDiscardGuard } from "./useDiscardGuard";

/**
 * `useSaveChanges` for a form that closes after saving. It guards unsaved edits, and saves only
 * once: a second tap during the closing animation resolves to false.
 */
export function useSaveForm(isDirty: boolean): SaveChanges {
  const saveChanges = useSaveChanges();
  const { allowLeaving } = useDiscardGuard(isDirty);
  const isSubmitted = useRef(false);

  return async (changes, options) => {
    if (isSubmitted.current) return false;
    isSubmitted.current = true;
    const isSaved = await saveChanges(changes, options);
    isSubmitted.current = isSaved;
    if (isSaved) allowLeaving();
    return isSaved;
  };
}
