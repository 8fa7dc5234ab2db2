import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen/Screen";
import { ErrorState, LoadingState } from "@/components/states";
import { useSyncEngine } from "@/contexts/store";
import { readBody } from "@/lib/api/apiClient";
import { getRequestFailure } from "@/lib/api/errors";

import { ContractTermsForm } from "./components/ContractTermsForm";

export function ContractTermsScreen(): ReactNode {
  const { t } = useTranslation();
  const { apiClient } = useSyncEngine();
  const { data, error, refetch } = useQuery({
    queryKey: ["contractTerms"],
    queryFn: () => readBody(apiClient.GET("/business/contract-terms")),
    // The form must start from the stored terms, never from those of an earlier visit.
    gcTime: 0,
  });

  if (data) return <ContractTermsForm initialTerms={data.terms} />;
  return (
    <Screen title={t("documents.terms.title")}>
      {error ? (
        <ErrorState failure={getRequestFailure(error)} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
