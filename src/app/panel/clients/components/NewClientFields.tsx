import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { TextField } from "@/components/forms/TextField";

import { type ClientChoice, clientChoiceSchema } from "../clientChoice";
import { NAME_INPUT_PROPS, PHONE_INPUT_PROPS } from "../inputProps";

interface NewClientFieldsProps {
  value: Extract<ClientChoice, { kind: "new" }>;
  onChange: (value: ClientChoice) => void;
  isInvalid: boolean;
}

export function NewClientFields({ value, onChange, isInvalid }: NewClientFieldsProps): ReactNode {
  const { t } = useTranslation();
  const phoneRef = useRef<TextInput>(null);
  const issues = isInvalid ? clientChoiceSchema.safeParse(value).error?.issues : undefined;

  function getError(fieldName: "name" | "phone"): string | undefined {
    return issues?.find(({ path }) => path.includes(fieldName))?.message;
  }

  return (
    <>
      <TextField
        {...NAME_INPUT_PROPS}
        label={t("clients.name")}
        placeholder={t("clients.picker.namePlaceholder")}
        value={value.name}
        error={getError("name")}
        onChangeText={(name) => onChange({ ...value, name })}
        onSubmitEditing={() => phoneRef.current?.focus()}
      />
      <TextField
        {...PHONE_INPUT_PROPS}
        ref={phoneRef}
        label={t("clients.phone")}
        value={value.phone}
        error={getError("phone")}
        onChangeText={(phone) => onChange({ ...value, phone })}
      />
    </>
  );
}
