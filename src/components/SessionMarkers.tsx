import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { toneColors } from "@/constants/theme";
import { useColors } from "@/contexts/theme";
import type { SessionSummary } from "@/lib/availability/sessionSummary";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { getMarkerIcon, MARKER_COLORS, type MarkerColors } from "./slotAppearance";

const OUTER_RADIUS = 7;
const INNER_RADIUS = 2;

interface SessionMarkersProps {
  summaries: readonly SessionSummary[];
  /** Shows the number of free halls instead of a free session's icon. */
  hasCounts?: boolean;
}

/** A day's two half-markers. They are decorative: the control around them carries the label. */
export function SessionMarkers({ summaries, hasCounts = false }: SessionMarkersProps): ReactNode {
  return (
    <View aria-hidden style={styles.markers}>
      {summaries.map((summary) => (
        <HalfMarker
          key={summary.session}
          summary={summary}
          hasCount={hasCounts && summary.status === "free"}
        />
      ))}
    </View>
  );
}

function getCountColors({ bookings }: SessionSummary): MarkerColors {
  return bookings.length > 0 ? toneColors.booked : toneColors.neutral;
}

interface HalfMarkerProps {
  summary: SessionSummary;
  hasCount: boolean;
}

function HalfMarker({ summary, hasCount }: HalfMarkerProps): ReactNode {
  const colors = useColors();
  const { session, status, freeHallCount } = summary;
  const { background, foreground } = hasCount ? getCountColors(summary) : MARKER_COLORS[status];
  return (
    <View
      testID={`${session}-marker`}
      style={[styles.half, styles[session], { backgroundColor: colors[background] }]}
    >
      {hasCount ? (
        <AppText variant="smallStrong" color={foreground} allowFontScaling={false}>
          {freeHallCount}
        </AppText>
      ) : (
        <Icon icon={getMarkerIcon(session, status)} size={12} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  markers: { flexDirection: "row", gap: 2, width: 42, maxWidth: "100%" },
  half: {
    flex: 1,
    height: 19,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: INNER_RADIUS,
  },
  day: { borderTopLeftRadius: OUTER_RADIUS, borderBottomLeftRadius: OUTER_RADIUS },
  evening: { borderTopRightRadius: OUTER_RADIUS, borderBottomRightRadius: OUTER_RADIUS },
});
