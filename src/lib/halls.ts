import { memoizeByIdentity } from "./collections";
import type { Tables } from "./sync/tables";

/** Lists the halls that are not archived, largest first. */
export const listActiveHalls = memoizeByIdentity((halls: Tables["halls"]) =>
  [...halls.values()]
    .filter((hall) => !hall.archived)
    .sort(
      (first, second) =>
        second.capacity - first.capacity || first.name.localeCompare(second.name, "tr"),
    ),
);
