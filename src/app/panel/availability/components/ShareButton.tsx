import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { useToday } from "@/contexts/clock";
import { useServices } from "@/contexts/services";
import { useToast } from "@/contexts/toast";
import { useFormatters } from "@/contexts/useFormatters";
import { formatFreeSlotLines } from "@/lib/availability/freeSlotLines";
import type { Availability } from "@/lib/availability/search";

interface ShareButtonProps {
  label: string;
  availability: Availability;
}

/** Hands the free slots to the system share menu, one per line. */
export function ShareButton({ label, availability }: ShareButtonProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { sharing } = useServices();
  const { showError } = useToast();
  const today = useToday();

  function shareFreeSlots(): Promise<void> {
    const lines = formatFreeSlotLines(availability, today, language);
    return sharing.shareText(lines.join("\n")).catch(() => showError(t("errors.shareFailed")));
  }

  return (
    <Button
      label={label}
      icon={Share2}
      isDisabled={availability.freeSlots.length === 0}
      isFlexible
      onPress={shareFreeSlots}
    />
  );
}
