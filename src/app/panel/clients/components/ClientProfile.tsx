import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SyncBadge } from "@/app/panel/sync/components/SyncBadge";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { NotesCard } from "@/components/NotesCard";
import { Column, Row } from "@/components/layout";
import { spacing } from "@/constants/theme";
import type { Client } from "@/lib/api/types";
import { formatPhone } from "@/lib/phones";

import { useContactActions } from "../useContactActions";

export function ClientProfile({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const contactActions = useContactActions(client);
  return (
    <>
      <Card>
        <Column gap={spacing.tiny} align="center">
          <Avatar name={client.name} size={64} />
          <AppText role="heading" variant="display" align="center">
            {client.name}
          </AppText>
          <AppText selectable color="secondaryText">
            {client.phone === null ? t("clients.noPhone") : formatPhone(client.phone)}
          </AppText>
          <SyncBadge recordId={client.id} />
        </Column>
        {contactActions.length > 0 && (
          <Row gap={spacing.small}>
            {contactActions.map(({ title, ...action }) => (
              <Button key={title} {...action} label={title} variant="tinted" isFlexible />
            ))}
          </Row>
        )}
      </Card>
      <NotesCard notes={client.notes} />
    </>
  );
}
