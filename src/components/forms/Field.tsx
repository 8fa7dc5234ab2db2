import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { PropsWithChildren, ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ScrollIntoView } from "@/components/ScrollIntoView";
import { Column, Row } from "@/components/layout";
import { useAnnouncement } from "@/components/useAnnouncement";
import { radii, sizes, spacing } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  isFlexible,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column gap={5} isFlexible={isFlexible}>
      <AppText aria-hidden variant="label" numberOfLines={isFlexible ? 1 : undefined}>
        {label}
      </AppText>
      {children}
      <FieldErrorText message={error} />
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export function FieldErrorText({ message }: { message?: string }): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <ScrollIntoView>
      <Row gap={6} align="flex-start">
        <Column style={styles.errorIcon}>
          <Icon icon={CircleAlert} size={14} color="danger" />
        </Column>
        <AppText role="alert" variant="caption" color="danger" style={styles.errorText}>
          {message}
        </AppText>
      </Row>
    </ScrollIntoView>
  );
}

interface InputFrameProps extends PropsWithChildren {
  isFocused?: boolean;
  hasError?: boolean;
}

export function InputFrame({ isFocused, hasError, children }: InputFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={6} style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.gutter,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
  errorIcon: { paddingTop: 2 },
  errorText: { flex: 1 },
}));
