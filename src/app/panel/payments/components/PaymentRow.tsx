import type { LucideIcon } from "lucide-react-native";
import Ban from "lucide-react-native/icons/ban";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { IconAvatar } from "@/components/Avatar";
import { ListRow } from "@/components/ListRow";
import { Column } from "@/components/layout";
import type { Tone } from "@/constants/theme";
import { useFormatters } from "@/contexts/useFormatters";
import type { Payment } from "@/lib/api/types";
import { joinDetails } from "@/lib/text";

import { METHOD_ICONS } from "../methodIcons";

import { PaymentAmount } from "./PaymentAmount";

function getAvatarProps({ voidedAt, kind, method }: Payment): { icon: LucideIcon; tone: Tone } {
  if (voidedAt !== null) return { icon: Ban, tone: "neutral" };
  if (kind === "refund") return { icon: Undo2, tone: "option" };
  return { icon: method === null ? FileSpreadsheet : METHOD_ICONS[method], tone: "booked" };
}

export function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = usePanelNavigation();
  const { id: paymentId, kind, method, isOpening } = payment;
  const methodName = method && t(`payments.method.${method}`);
  return (
    <ListRow
      leading={<IconAvatar {...getAvatarProps(payment)} />}
      title={t(isOpening ? "payments.detail.opening" : `payments.kind.${kind}`)}
      subtitle={joinDetails([
        isOpening ? t("payments.detail.imported") : formatDate(payment.paidAt, "shortDate"),
        payment.voidedAt === null ? methodName : t("payments.detail.voided"),
      ])}
      trailing={
        <Column align="flex-end" gap={2}>
          <PaymentAmount payment={payment} variant="bodyStrong" />
          <SyncBadge recordId={paymentId} />
        </Column>
      }
      hasChevron={false}
      onPress={() => navigation.navigate("PaymentDetail", { paymentId })}
    />
  );
}
