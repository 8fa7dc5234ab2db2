import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/layout";
import type { Client } from "@/lib/api/types";
import { formatPhone } from "@/lib/phones";

/** A client's name above their phone, filling a row. `client` is undefined once erased. */
export function ClientIdentity({
  client,
  children,
}: PropsWithChildren<{ client: Client | undefined }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={0} isFlexible>
      <AppText variant="subheading" color={client ? "text" : "secondaryText"} numberOfLines={2}>
        {client?.name ?? t("common.erasedClient")}
      </AppText>
      {client && (
        <AppText variant="caption" color="secondaryText">
          {client.phone === null ? t("clients.noPhone") : formatPhone(client.phone)}
        </AppText>
      )}
      {children}
    </Column>
  );
}
