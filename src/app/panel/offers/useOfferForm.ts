import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { type PanelParamList, usePanelNavigation } from "@/app/navigation/routes";
import { buildClientChoice, useResolveClient } from "@/app/panel/clients/clientChoice";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { useServices } from "@/contexts/services";
import { useSyncEngine, useTables } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import { useSaveChanges } from "@/contexts/useSaveChanges";
import type { Offer } from "@/lib/api/types";
import { createOffer, type OfferRequest } from "@/lib/offers/createOffer";

import { type OfferForm, offerFormSchema, type OfferFormValues } from "./offerForm";
import { type OfferChannel, useOfferLink } from "./useOfferLink";

interface OfferFormState {
  form: OfferForm;
  error: Error | null;
  isSending: boolean;
  sendOffer: (channel: OfferChannel) => Promise<void>;
}

export function useOfferForm(params: PanelParamList["SendOffer"]): OfferFormState {
  const navigation = usePanelNavigation();
  const { language } = useFormatters();
  const { device } = useServices();
  const { bookings, clients, packages } = useTables();
  const syncEngine = useSyncEngine();
  const resolveClient = useResolveClient();
  const saveChanges = useSaveChanges();
  const { sendLink } = useOfferLink();
  const booking = bookings.get(params.bookingId ?? "");

  const form = useForm({
    resolver: zodResolver(offerFormSchema),
    defaultValues: {
      client: buildClientChoice(clients.get(params.clientId ?? booking?.clientId ?? "")?.id),
      packageIds: (params.packageIds ?? []).filter((id) => packages.get(id)?.archived === false),
      showPrices: false,
      language,
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  const { allowLeaving } = useDiscardGuard(isDirty);

  // Equal contents keep their id, so that a retry after a lost response creates no second offer.
  const [idsByContent] = useState(() => new Map<string, string>());
  const { mutate, error, isPending } = useMutation({
    mutationFn(fields: Omit<OfferRequest, "id">) {
      const content = JSON.stringify(fields);
      const id = idsByContent.get(content) ?? device.generateId();
      idsByContent.set(content, id);
      return createOffer(syncEngine, { id, ...fields });
    },
  });

  function deliverOffer(offer: Offer, channel: OfferChannel): void {
    allowLeaving();
    navigation.replace("OfferDetail", { offerId: offer.id });
    sendLink(offer, channel);
  }

  async function submitOffer(
    { client, ...fields }: OfferFormValues,
    channel: OfferChannel,
  ): Promise<void> {
    const { clientId, changes } = resolveClient(client);
    if (!(await saveChanges(changes))) return;
    form.setValue("client", buildClientChoice(clientId));
    const bookingId = booking?.clientId === clientId ? booking.id : null;
    mutate(
      { ...fields, clientId, bookingId },
      { onSuccess: (offer) => deliverOffer(offer, channel) },
    );
  }

  return {
    form,
    error,
    isSending: isSubmitting || isPending,
    sendOffer: (channel) => form.handleSubmit((values) => submitOffer(values, channel))(),
  };
}
