import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeSession } from "@/app/panel/calendar/dayLabels";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { Row } from "@/components/layout";
import { getMarkerIcon, MARKER_COLORS } from "@/components/slotAppearance";
import { radii, spacing, toneColors } from "@/constants/theme";
import { createStylesHook, useColors } from "@/contexts/theme";
import type { SlotResult } from "@/lib/availability/search";
import { isSameSlot, type Slot } from "@/lib/availability/slots";

/** Taken slots are pale here, so that the free ones stand out. */
const GRID_COLORS = {
  free: toneColors.action,
  option: toneColors.option,
  booked: toneColors.booked,
  closed: toneColors.neutral,
  notOffered: MARKER_COLORS.notOffered,
};

export interface SlotSelectionProps {
  /** The slot that a booking moves from. It is highlighted, and only free slots can be pressed. */
  sourceSlot?: Slot;
  onSlotPress: (result: SlotResult) => void;
}

interface SlotButtonProps extends SlotSelectionProps {
  result: SlotResult;
  labelPrefix: string;
  /** Joins the button to the other session of its hall. */
  isHalf: boolean;
  hasText: boolean;
}

export function SlotButton({
  result,
  labelPrefix,
  isHalf,
  hasText,
  sourceSlot,
  onSlotPress,
}: SlotButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { slot, status } = result;
  const isFree = status === "free";
  const isSource = sourceSlot !== undefined && isSameSlot(slot, sourceSlot);
  const isEnabled = sourceSlot ? isFree && !isSource : status !== "notOffered";
  const { background, foreground } = (isSource ? MARKER_COLORS : GRID_COLORS)[status];
  const label = `${labelPrefix}, ${describeSession(slot.session, status)}`;

  const marker = (
    <Row
      gap={spacing.tiny}
      justify="center"
      style={[
        styles.marker,
        { backgroundColor: colors[background] },
        isFree && styles.free,
        !isFree && !isSource && !hasText && styles.faded,
        isHalf && styles[slot.session],
      ]}
    >
      <Icon icon={getMarkerIcon(slot.session, status)} size={16} color={foreground} />
      {hasText && (
        <AppText variant="label" color={foreground} numberOfLines={1} style={styles.text}>
          {isFree && isHalf
            ? t(`common.session.${slot.session}`)
            : t(`common.slotStatus.${status}`)}
        </AppText>
      )}
    </Row>
  );

  return isEnabled ? (
    <Touchable aria-label={label} onPress={() => onSlotPress(result)} style={styles.target}>
      {marker}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.target}>
      {marker}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { flex: 1, paddingVertical: 9 },
  marker: { minHeight: 32, marginHorizontal: spacing.small, borderRadius: radii.input },
  free: { borderWidth: 1.5, borderColor: colors.action },
  faded: { opacity: 0.65 },
  day: { marginRight: 1, borderTopRightRadius: 3, borderBottomRightRadius: 3 },
  evening: { marginLeft: 1, borderTopLeftRadius: 3, borderBottomLeftRadius: 3 },
  text: { flexShrink: 1 },
}));
