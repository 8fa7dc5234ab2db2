import { useState } from "react";
import { useWindowDimensions } from "react-native";

import type { Hall } from "@/lib/api/types";

import { countHallColumns } from "./gridLayout";

export interface HallPage {
  visibleHalls: readonly Hall[];
  startIndex: number;
  hallCount: number;
  stepPage: (step: number) => void;
}

/** Splits `halls` into pages with as many columns as the screen has room for. */
export function useHallPage(halls: readonly Hall[]): HallPage {
  const pageSize = countHallColumns(useWindowDimensions().width);
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  // A higher guest count can remove the requested page.
  const pageIndex = requestedPageIndex * pageSize < halls.length ? requestedPageIndex : 0;
  const startIndex = pageIndex * pageSize;
  return {
    visibleHalls: halls.slice(startIndex, startIndex + pageSize),
    startIndex,
    hallCount: halls.length,
    stepPage: (step) => setRequestedPageIndex(pageIndex + step),
  };
}
