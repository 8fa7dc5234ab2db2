import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { BlockingBookings } from "@/app/panel/halls/components/BlockingBookings";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ReasonField } from "@/components/forms/ReasonField";
import { RejectionBanner } from "@/components/forms/RejectionBanner";
import { useRejectedFieldErrors } from "@/components/forms/useRejectedFieldErrors";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { useNow, useToday } from "@/contexts/clock";
import { useServices } from "@/contexts/services";
import { useTable } from "@/contexts/store";
import { useRejectedChange } from "@/contexts/useRejectedChange";
import { listBookingsInClosure } from "@/lib/closures/blockingBookings";

import { buildClosureFormValues, closureFormSchema, type ClosureFormValues } from "./closureForm";
import { ClosurePeriodFields } from "./components/ClosurePeriodFields";

export function ClosureFormScreen({
  route,
  navigation,
}: PanelScreenProps<"ClosureForm">): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const today = useToday();
  const { rejectedChangeId } = route.params;
  const rejectedChange = useRejectedChange(rejectedChangeId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(closureFormSchema),
    defaultValues: {
      ...buildClosureFormValues(route.params.hallId ?? null, route.params.date ?? today),
      ...(rejectedChange?.entity === "hallClosures" && rejectedChange.payload),
    },
    errors: useRejectedFieldErrors(rejectedChange),
  });
  const saveForm = useSaveForm(formState.isDirty);

  const [hallId, dateFrom, dateTo, sessions] = useWatch({
    control,
    name: ["hallId", "dateFrom", "dateTo", "sessions"],
  });
  const period = { hallId, dateFrom, dateTo, sessions };
  const blockingBookings = listBookingsInClosure(useTable("bookings"), period, useNow());
  // The form opens on a default period, whose bookings are not yet the user's mistake.
  const isChecked = formState.isSubmitted || rejectedChange !== undefined;
  const isRefused = isChecked && blockingBookings.length > 0;

  async function saveClosure(payload: ClosureFormValues): Promise<void> {
    Keyboard.dismiss();
    if (blockingBookings.length > 0) return;
    const recordId = rejectedChange?.recordId ?? device.generateId();
    const isSaved = await saveForm([{ entity: "hallClosures", op: "create", recordId, payload }], {
      successMessage: t("closures.form.saved"),
      rejectedChangeId,
    });
    if (isSaved) navigation.goBack();
  }

  return (
    <Screen
      title={t("closures.add")}
      leadingButton="close"
      footer={
        <Button
          label={t("closures.form.save")}
          isFlexible
          isDisabled={isRefused}
          onPress={handleSubmit(saveClosure)}
        />
      }
    >
      <ScreenScroll>
        {!isRefused && <RejectionBanner change={rejectedChange} />}
        <ClosurePeriodFields control={control} />
        <Card>
          <ReasonField
            control={control}
            name="reason"
            label={t("closures.form.reason")}
            commonReasons={Object.values(t("closures.reasons", { returnObjects: true }))}
          />
        </Card>
        {isRefused && (
          <BlockingBookings bookings={blockingBookings} advice={t("closures.form.blockedAdvice")} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
