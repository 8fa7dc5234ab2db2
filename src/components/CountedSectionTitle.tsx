import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { SectionTitle } from "./SectionTitle";
import { Row } from "./layout";

interface CountedSectionTitleProps {
  title: string;
  count: number;
  limit: number;
}

/** The title of a card whose list has a maximum length. */
export function CountedSectionTitle({ title, count, limit }: CountedSectionTitleProps): ReactNode {
  return (
    <Row justify="space-between">
      <SectionTitle title={title} />
      <AppText variant="smallStrong" color="secondaryText">{`${count} / ${limit}`}</AppText>
    </Row>
  );
}
