import { useLocalState } from "@/contexts/store";

/** Returns null for a package without a price, and for staff, who receive no prices. */
export function usePackagePrice(packageId: string): number | null {
  return useLocalState((state) => state.tables.packagePrices.get(packageId)?.pricePerGuest ?? null);
}
