import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { ScrollIntoView } from "@/components/ScrollIntoView";
import { SectionTitle } from "@/components/SectionTitle";
import { Touchable } from "@/components/Touchable";
import { Column, Row } from "@/components/layout";
import { sizes, spacing } from "@/constants/theme";
import { useTable } from "@/contexts/store";
import { suggestClients } from "@/lib/clients/clientSearch";

import { ClientIdentity } from "./ClientIdentity";

interface ClientSuggestionsProps {
  name: string;
  phone: string;
  onSelect: (clientId: string) => void;
}

export function ClientSuggestions({ name, phone, onSelect }: ClientSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const suggestions = suggestClients(useTable("clients"), { name, phone });
  if (suggestions.length === 0) return null;

  return (
    <ScrollIntoView>
      <Column gap={spacing.tiny} style={styles.section}>
        <SectionTitle title={t("clients.picker.suggestions")} />
        {suggestions.map((client) => (
          <Touchable key={client.id} onPress={() => onSelect(client.id)}>
            <Row style={styles.row}>
              <Avatar name={client.name} size={36} />
              <ClientIdentity client={client} />
              <AppText variant="label" color="action">
                {t("clients.picker.select")}
              </AppText>
            </Row>
          </Touchable>
        ))}
      </Column>
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.tiny },
  row: { minHeight: sizes.input },
});
