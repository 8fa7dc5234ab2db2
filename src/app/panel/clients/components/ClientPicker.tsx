import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { TextButton } from "@/components/TextButton";
import { Row } from "@/components/layout";
import { useTable } from "@/contexts/store";

import { buildClientChoice, type ClientChoice } from "../clientChoice";
import { useClientName } from "../useClientName";

import { ClientIdentity } from "./ClientIdentity";
import { ClientSuggestions } from "./ClientSuggestions";
import { NewClientFields } from "./NewClientFields";

interface ClientPickerProps {
  value: ClientChoice;
  onChange: (value: ClientChoice) => void;
  /** Shows the errors of `clientChoiceSchema` at the fields. Pass `fieldState.invalid`. */
  isInvalid: boolean;
}

/** A form's client card: the chosen client, or fields for a new one that suggest existing ones. */
export function ClientPicker({ value, onChange, isInvalid }: ClientPickerProps): ReactNode {
  if (value.kind === "existing") {
    return <ChosenClient clientId={value.clientId} onClear={() => onChange(buildClientChoice())} />;
  }
  return (
    <Card>
      <NewClientFields value={value} onChange={onChange} isInvalid={isInvalid} />
      <ClientSuggestions
        name={value.name}
        phone={value.phone}
        onSelect={(clientId) => onChange(buildClientChoice(clientId))}
      />
    </Card>
  );
}

function ChosenClient({ clientId, onClear }: { clientId: string; onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  const client = useTable("clients").get(clientId);
  const name = useClientName(clientId);
  return (
    <Card>
      <Row>
        <Avatar name={name} tone={client ? "action" : "neutral"} />
        <ClientIdentity client={client} />
        <TextButton
          label={t("clients.picker.change")}
          accessibilityLabel={t("clients.picker.changeClient")}
          onPress={onClear}
        />
      </Row>
    </Card>
  );
}
