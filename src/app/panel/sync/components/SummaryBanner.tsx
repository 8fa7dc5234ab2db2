import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CirclePause from "lucide-react-native/icons/circle-pause";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import HardDrive from "lucide-react-native/icons/hard-drive";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import type { Tone } from "@/constants/theme";
import type { SyncSummary } from "@/lib/sync/summary";

const APPEARANCES = {
  storageFailed: { tone: "danger", icon: HardDrive },
  rejected: { tone: "danger", icon: CircleAlert },
  paused: { tone: "option", icon: CirclePause },
  flagged: { tone: "option", icon: CloudAlert },
  offline: { tone: "action", icon: CloudOff },
  unreachable: { tone: "action", icon: CloudAlert },
  sending: { tone: "action", icon: CloudUpload },
} satisfies Record<string, { tone: Tone; icon: LucideIcon }>;

interface SummaryBannerProps {
  summary: SyncSummary;
  hasExplanation?: boolean;
  onPress?: () => void;
}

export function SummaryBanner({ summary, hasExplanation, onPress }: SummaryBannerProps): ReactNode {
  const { t } = useTranslation();
  const { condition, count } = summary;
  if (condition === "synced") return null;
  return (
    <Banner
      {...APPEARANCES[condition]}
      title={t(`sync.condition.${condition}`, { count })}
      message={hasExplanation ? t(`sync.explanation.${condition}`) : undefined}
      isBusy={condition === "sending"}
      onPress={onPress}
    />
  );
}
