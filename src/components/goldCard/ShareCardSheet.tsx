import Share2 from "lucide-react-native/icons/share-2";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { useDialog } from "@/contexts/dialog";
import { useServices } from "@/contexts/services";
import { useToast } from "@/contexts/toast";

import { Button } from "../Button";
import { ListCard } from "../ListCard";
import { SwitchRow } from "../SwitchRow";
import { Sheet } from "../sheets/Sheet";

import { GoldCard, type GoldCardProps } from "./GoldCard";
import { cardColors } from "./cardTheme";

interface ShareCardSheetProps extends GoldCardProps {
  /** Leaves the price off until the user turns it on. */
  isPriceOptional?: boolean;
}

/** A dialog that shows a card exactly as it is then shared, as an image. */
export function ShareCardSheet({
  content,
  language,
  isPriceOptional,
}: ShareCardSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { hideDialog } = useDialog();
  const { showError } = useToast();
  const imageRef = useRef<View>(null);
  const [isPriceShown, setIsPriceShown] = useState(!isPriceOptional);
  const pricePerGuest = isPriceShown ? content.pricePerGuest : null;

  async function shareImage(): Promise<void> {
    if (!imageRef.current) return;
    try {
      await sharing.shareViewImage({ fileName: content.name, view: imageRef.current });
      hideDialog();
    } catch {
      showError(t("errors.shareFailed"));
    }
  }

  return (
    <Sheet
      title={t("packages.share.title")}
      footer={
        <Button label={t("packages.share.confirm")} icon={Share2} isFlexible onPress={shareImage} />
      }
      onClose={hideDialog}
    >
      {isPriceOptional && content.pricePerGuest !== null && (
        <ListCard isMuted>
          <SwitchRow
            title={t("packages.share.showPrice")}
            value={isPriceShown}
            onChange={setIsPriceShown}
          />
        </ListCard>
      )}
      <View style={styles.clip}>
        <View ref={imageRef} collapsable={false} style={styles.image}>
          <GoldCard content={{ ...content, pricePerGuest }} language={language} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clip: { borderRadius: radii.card + spacing.small, overflow: "hidden" },
  // The image is opaque, because messaging apps fill transparent corners with black or white.
  image: { padding: spacing.small, backgroundColor: cardColors.background },
});
