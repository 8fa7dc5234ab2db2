import { useState } from "react";

import type { PendingChange } from "@/lib/sync/changes";

import { useServices } from "./services";

interface EditedRecord<Stored> {
  recordId: string;
  /** As it was when the form opened, so that another phone's change is not sent back as an edit. */
  initialRecord: Stored | undefined;
  isNew: boolean;
}

/** Identifies the record of a form: that of `rejectedChange`, that of `id`, or a new one. */
export function useEditedRecord<Stored>(
  table: ReadonlyMap<string, Stored>,
  id: string | undefined,
  rejectedChange: PendingChange | undefined,
): EditedRecord<Stored> {
  const { device } = useServices();
  const [editedRecord] = useState(() => {
    const recordId = rejectedChange?.recordId ?? id ?? device.generateId();
    const isNew = rejectedChange ? rejectedChange.op === "create" : id === undefined;
    return { recordId, initialRecord: table.get(recordId), isNew };
  });
  return editedRecord;
}
