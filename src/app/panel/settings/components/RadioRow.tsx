import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { Row } from "@/components/layout";
import { sizes } from "@/constants/theme";

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, isSelected, onPress }: RadioRowProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Row justify="space-between" style={styles.row}>
        <AppText
          variant={isSelected ? "bodyStrong" : "body"}
          color={isSelected ? "action" : "text"}
        >
          {label}
        </AppText>
        {isSelected && <Icon icon={Check} color="action" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.input },
});
