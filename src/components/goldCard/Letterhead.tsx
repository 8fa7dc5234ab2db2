import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";
import { useServices } from "@/contexts/services";
import type { Business } from "@/lib/api/types";
import { convertToUpperCase } from "@/lib/text";

import { AppText } from "../AppText";
import { Column } from "../layout";

import { cardTextStyles } from "./cardTheme";

/** The logo and name of a business. A logo that cannot be loaded, as when offline, leaves no gap. */
export function Letterhead({ name, logoId }: Pick<Business, "name" | "logoId">): ReactNode {
  const { t } = useTranslation();
  const { server } = useServices();
  const [failedLogoId, setFailedLogoId] = useState<string | null>(null);
  return (
    <Column style={styles.letterhead}>
      {logoId !== null && logoId !== failedLogoId && (
        <Image
          accessible
          accessibilityLabel={t("packages.card.logo", { name })}
          source={{ uri: `${server.baseUrl}/logos/${logoId}` }}
          resizeMode="contain"
          onError={() => setFailedLogoId(logoId)}
          style={styles.logo}
        />
      )}
      <AppText aria-label={name} variant="smallStrong" style={cardTextStyles.businessName}>
        {convertToUpperCase(name, "tr")}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  letterhead: { paddingHorizontal: spacing.gutter },
  logo: { alignSelf: "center", width: 144, height: 48 },
});
