import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "./AppText";
import { TextButton } from "./TextButton";
import { Column, Row } from "./layout";

const MAX_UNCOLLAPSED_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 3;

interface ExpandableTextProps extends Pick<
  ComponentProps<typeof AppText>,
  "variant" | "color" | "selectable"
> {
  text: string;
}

/** A user's notes. Long ones start collapsed, so that they do not bury what follows them. */
export function ExpandableText({ text, ...textProps }: ExpandableTextProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <Column gap={0}>
      <AppText {...textProps} numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </AppText>
      {isCollapsed && (
        <Row>
          <TextButton label={t("common.showAll")} onPress={() => setIsExpanded(true)} />
        </Row>
      )}
    </Column>
  );
}
