import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { PropsWithChildren, ReactNode } from "react";

import { IconButton } from "./IconButton";
import { Row } from "./layout";

interface PagerProps extends PropsWithChildren {
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  /** Receives -1 for the previous page and 1 for the next. */
  onStep: (step: number) => void;
}

/** Previous and next buttons on either side of `children`. */
export function Pager({
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
  children,
}: PagerProps): ReactNode {
  return (
    <Row gap={0} justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
