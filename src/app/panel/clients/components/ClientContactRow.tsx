import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { Row } from "@/components/layout";
import { sizes, spacing } from "@/constants/theme";
import { useTable } from "@/contexts/store";

import { useContactActions } from "../useContactActions";

import { ClientIdentity } from "./ClientIdentity";

interface ClientContactRowProps {
  clientId: string;
  /** Called when the name is pressed, unless the client is erased. */
  onPress?: () => void;
}

export function ClientContactRow({ clientId, onPress }: ClientContactRowProps): ReactNode {
  const client = useTable("clients").get(clientId);
  const contactActions = useContactActions(client);
  const identity = <ClientIdentity client={client} />;

  return (
    <Row gap={spacing.small}>
      {client && onPress ? (
        <Touchable onPress={onPress} style={styles.target}>
          {identity}
        </Touchable>
      ) : (
        identity
      )}
      {contactActions.map((action) => (
        <IconButton
          key={action.title}
          icon={action.icon}
          size={20}
          label={action.accessibilityLabel}
          isTinted
          onPress={action.onPress}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: "row", alignItems: "center", minHeight: sizes.touchTarget },
});
