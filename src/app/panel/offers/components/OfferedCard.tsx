import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { TextButton } from "@/components/TextButton";
import { GoldCard, type GoldCardProps } from "@/components/goldCard/GoldCard";
import { ShareCardSheet } from "@/components/goldCard/ShareCardSheet";
import { Column, Row } from "@/components/layout";
import { radii, spacing } from "@/constants/theme";
import { useDialog } from "@/contexts/dialog";
import { createStylesHook } from "@/contexts/theme";

/** A card of an offer's snapshot, which has a price only if the offer shows prices. */
export function OfferedCard({
  isChosen,
  ...cardProps
}: GoldCardProps & { isChosen: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showDialog } = useDialog();
  return (
    <Column
      gap={0}
      role="group"
      aria-label={cardProps.content.name}
      style={[styles.container, isChosen && styles.chosen]}
    >
      {isChosen && (
        <Row style={styles.choice}>
          <Icon icon={CircleCheck} size={18} color="bookedText" />
          <AppText variant="label" color="bookedText">
            {t("offers.detail.clientChoice")}
          </AppText>
        </Row>
      )}
      <GoldCard {...cardProps} />
      <TextButton
        label={t("packages.share.title")}
        accessibilityLabel={t("packages.share.open", { name: cardProps.content.name })}
        onPress={() => showDialog(<ShareCardSheet {...cardProps} />)}
      />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 8px ${colors.shadow}`,
  },
  choice: { padding: spacing.gutter },
  chosen: { backgroundColor: colors.bookedTint },
}));
