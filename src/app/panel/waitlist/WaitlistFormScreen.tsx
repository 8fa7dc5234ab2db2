import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { useResolveClient } from "@/app/panel/clients/clientChoice";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { RejectionBanner } from "@/components/forms/RejectionBanner";
import { useRejectedFieldErrors } from "@/components/forms/useRejectedFieldErrors";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { MAX_CAPACITY } from "@/constants/limits";
import { useNow } from "@/contexts/clock";
import { useServices } from "@/contexts/services";
import { useTables } from "@/contexts/store";
import { useToast } from "@/contexts/toast";
import { useRejectedChange } from "@/contexts/useRejectedChange";
import { findEntryConflict, getWaitlist } from "@/lib/waitlist/entries";

import { SlotHeading } from "./components/SlotHeading";
import { WaitlistFields } from "./components/WaitlistFields";
import {
  buildWaitlistFormInput,
  buildWaitlistFormSchema,
  type WaitlistFormOutput,
} from "./waitlistForm";

export function WaitlistFormScreen({
  route,
  navigation,
}: PanelScreenProps<"WaitlistForm">): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { showError } = useToast();
  const { slot, draft, rejectedChangeId } = route.params;
  const tables = useTables();
  const waitlist = getWaitlist(tables, slot, useNow());
  const capacity = tables.halls.get(slot.hallId)?.capacity ?? MAX_CAPACITY;
  const rejectedChange = useRejectedChange(rejectedChangeId);
  const rejectedFields =
    rejectedChange?.entity === "waitlistEntries" ? rejectedChange.payload : null;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(buildWaitlistFormSchema(capacity)),
    defaultValues: draft ?? buildWaitlistFormInput(rejectedFields, tables.clients),
    errors: useRejectedFieldErrors(rejectedChange),
  });
  const saveForm = useSaveForm(formState.isDirty || draft !== undefined);
  const resolveClient = useResolveClient();

  async function saveEntry({ client, ...fields }: WaitlistFormOutput): Promise<void> {
    const { clientId, changes } = resolveClient(client);
    const conflict = findEntryConflict(waitlist, clientId);
    if (conflict) {
      showError(t(`waitlist.form.${conflict}`));
      return;
    }
    const recordId = rejectedChange?.recordId ?? device.generateId();
    const payload = { ...waitlist.slot, ...fields, clientId };
    const isSaved = await saveForm(
      [...changes, { entity: "waitlistEntries", op: "create", recordId, payload }],
      { successMessage: t("waitlist.form.saved"), rejectedChangeId },
    );
    if (isSaved) navigation.goBack();
  }

  return (
    <Screen
      title={t("waitlist.title")}
      leadingButton="close"
      footer={<Button label={t("waitlist.add")} isFlexible onPress={handleSubmit(saveEntry)} />}
    >
      <ScreenScroll>
        <RejectionBanner change={rejectedChange} />
        <Card>
          <SlotHeading waitlist={waitlist} />
        </Card>
        <WaitlistFields control={control} />
      </ScreenScroll>
    </Screen>
  );
}
