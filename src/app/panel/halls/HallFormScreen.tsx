import { zodResolver } from "@hookform/resolvers/zod";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { RejectionBanner } from "@/components/forms/RejectionBanner";
import { useRejectedFieldErrors } from "@/components/forms/useRejectedFieldErrors";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { Screen } from "@/components/screen/Screen";
import { ScreenScroll } from "@/components/screen/ScreenScroll";
import { MAX_HALL_COUNT } from "@/constants/limits";
import { useNow } from "@/contexts/clock";
import { useTable } from "@/contexts/store";
import { useEditedRecord } from "@/contexts/useEditedRecord";
import { useRejectedChange } from "@/contexts/useRejectedChange";
import { listBookingsInRemovedSessions } from "@/lib/closures/blockingBookings";
import { listActiveHalls } from "@/lib/halls";

import { BlockingBookings } from "./components/BlockingBookings";
import { HallFields } from "./components/HallFields";
import {
  buildHallChange,
  buildHallFormInput,
  type HallEditorOutput,
  hallEditorSchema,
} from "./hallForm";

export function HallFormScreen({ route, navigation }: PanelScreenProps<"HallForm">): ReactNode {
  const { t } = useTranslation();
  const { hallId, defaultName, rejectedChangeId } = route.params;
  const halls = useTable("halls");
  const rejectedChange = useRejectedChange(rejectedChangeId);
  const rejectedFields = rejectedChange?.entity === "halls" ? rejectedChange.payload : {};
  const { recordId, initialRecord, isNew } = useEditedRecord(halls, hallId, rejectedChange);
  const initialFields = { name: defaultName, archived: false, ...initialRecord, ...rejectedFields };
  const form = useForm({
    resolver: zodResolver(hallEditorSchema),
    defaultValues: { ...buildHallFormInput(initialFields), archived: initialFields.archived },
    errors: useRejectedFieldErrors(rejectedChange),
  });
  const saveForm = useSaveForm(form.formState.isDirty);

  const [sessions, archived] = useWatch({ control: form.control, name: ["sessions", "archived"] });
  const blockingBookings = listBookingsInRemovedSessions(
    useTable("bookings"),
    { id: recordId, sessions, archived },
    useNow(),
  );
  const otherHalls = listActiveHalls(halls).filter((hall) => hall.id !== recordId);
  const isOverLimit = !archived && otherHalls.length >= MAX_HALL_COUNT;

  async function saveHall(values: HallEditorOutput): Promise<void> {
    const isSaved = await saveForm([buildHallChange(recordId, initialRecord, values)], {
      successMessage: t("halls.saved"),
      rejectedChangeId,
    });
    if (isSaved) navigation.goBack();
  }

  return (
    <Screen
      title={t(isNew ? "halls.newTitle" : "halls.editTitle")}
      leadingButton="close"
      footer={
        <Button
          label={t("halls.save")}
          isFlexible
          isDisabled={isOverLimit || blockingBookings.length > 0}
          onPress={form.handleSubmit(saveHall)}
        />
      }
    >
      <ScreenScroll>
        {isOverLimit ? (
          <Banner
            tone="danger"
            icon={CircleAlert}
            title={t("errors.request.hall_limit_reached")}
            message={t("halls.limitAdvice")}
          />
        ) : (
          <RejectionBanner change={rejectedChange} />
        )}
        <HallFields form={form} canArchive={!isNew} />
        <BlockingBookings
          bookings={blockingBookings}
          advice={t(archived ? "halls.blocking.archiveAdvice" : "halls.blocking.sessionAdvice")}
        />
      </ScreenScroll>
    </Screen>
  );
}
