import type { Package, Schemas } from "@/lib/api/types";
import { memoizeByIdentity } from "@/lib/collections";
import { buildSortKey, compareKeys } from "@/lib/search";
import type { Queue } from "@/lib/sync/queue";
import type { Tables } from "@/lib/sync/tables";

/** What a gold card prints. A null `pricePerGuest` leaves the price off. */
export type CardContent = Omit<Schemas["OfferPackage"], "id">;

const sortByName = memoizeByIdentity((packages: Tables["packages"]) =>
  [...packages.values()].sort((first, second) =>
    compareKeys(buildSortKey(first.name), buildSortKey(second.name)),
  ),
);

export function listActivePackages(packages: Tables["packages"]): Package[] {
  return sortByName(packages).filter(({ archived }) => !archived);
}

export function listArchivedPackages(packages: Tables["packages"]): Package[] {
  return sortByName(packages).filter(({ archived }) => archived);
}

export function findCardContent(tables: Tables, packageId: string): CardContent | undefined {
  const menuPackage = tables.packages.get(packageId);
  const pricePerGuest = tables.packagePrices.get(packageId)?.pricePerGuest ?? null;
  return menuPackage && { ...menuPackage, pricePerGuest };
}

/** Returns the last price that `queue` sets for the package, or null. */
export function findQueuedPrice(queue: Queue, packageId: string): number | null {
  const priceChange = queue
    .filter((change) => change.entity === "packagePrices")
    .findLast((change) => change.recordId === packageId);
  return priceChange?.payload.pricePerGuest ?? null;
}
