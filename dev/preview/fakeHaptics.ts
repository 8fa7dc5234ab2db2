import type { Haptics } from "@/services/types";

export const fakeHaptics: Haptics = {
  playSelection: () => undefined,
  playSuccess: () => undefined,
  playError: () => undefined,
};
