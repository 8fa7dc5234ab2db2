import { sizes, spacing } from "@/constants/theme";

export const GRID_PADDING = spacing.tiny;
export const DATE_COLUMN_WIDTH = 64;
/** Two sessions side by side, each a full touch target. */
const MIN_HALL_COLUMN_WIDTH = 2 * sizes.touchTarget;

export function countHallColumns(windowWidth: number): number {
  const availableWidth = windowWidth - 2 * (spacing.gutter + GRID_PADDING) - DATE_COLUMN_WIDTH;
  return Math.max(1, Math.floor(availableWidth / MIN_HALL_COLUMN_WIDTH));
}
