import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SectionTitle } from "@/components/SectionTitle";
import { useNow } from "@/contexts/clock";
import { useTables } from "@/contexts/store";
import { listClientWaitlists } from "@/lib/waitlist/entries";

import { WaitlistCard } from "./WaitlistCard";

export function ClientWaitlists({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const waitlists = listClientWaitlists(useTables(), clientId, useNow());
  if (waitlists.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("waitlist.title")} isInset />
      {waitlists.map((waitlist) => (
        <WaitlistCard key={waitlist.key} waitlist={waitlist} />
      ))}
    </>
  );
}
