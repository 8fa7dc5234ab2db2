import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { brand } from "@/constants/theme";

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 48 48"
      fill="none"
      stroke={brand.gold}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path strokeWidth={2} d="M8 43V21a16 16 0 0 1 32 0v22M4 43h40" />
      <Path strokeWidth={1.3} d="M24 5v22M16.5 7v13M31.5 7v13" />
      <Path
        fill={brand.gold}
        stroke="none"
        d="M24 26l3 4.5-3 4.5-3-4.5zM16.5 19l2.3 3.5-2.3 3.5-2.3-3.5zM31.5 19l2.3 3.5-2.3 3.5-2.3-3.5z"
      />
    </Svg>
  );
}
