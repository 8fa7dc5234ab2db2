import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { TrialBanner } from "@/app/panel/trial/components/TrialBanner";
import { IconButton } from "@/components/IconButton";
import { GoldCard } from "@/components/goldCard/GoldCard";
import { ShareCardSheet } from "@/components/goldCard/ShareCardSheet";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { MissingRecordState } from "@/components/states";
import { useDialog } from "@/contexts/dialog";
import { useTables } from "@/contexts/store";
import { findCardContent } from "@/lib/packages/packages";

import { ArchivedBanner } from "./ArchivedBanner";

/** The screen of a package that the member cannot edit. */
export function PackageViewer({ packageId = "" }: { packageId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { showDialog } = useDialog();
  const tables = useTables();
  const content = findCardContent(tables, packageId);

  if (!content) {
    return (
      <Screen title={t("navigation.Packages")} toolbar={<TrialBanner />}>
        <MissingRecordState onBack={() => navigation.goBack()} />
      </Screen>
    );
  }
  return (
    <Screen
      title={content.name}
      toolbar={<TrialBanner />}
      headerAction={
        <IconButton
          icon={Share2}
          label={t("packages.share.title")}
          onPress={() => showDialog(<ShareCardSheet content={content} isPriceOptional />)}
        />
      }
    >
      <ScreenScroll>
        <ArchivedBanner menuPackage={tables.packages.get(packageId)} />
        <GoldCard content={content} />
      </ScreenScroll>
    </Screen>
  );
}
