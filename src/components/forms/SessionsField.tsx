import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { Row } from "@/components/layout";
import { SESSION_ICONS } from "@/constants/icons";
import { spacing } from "@/constants/theme";
import type { HallSession } from "@/lib/api/types";
import { HALL_SESSIONS } from "@/lib/availability/slots";
import { toggleItem } from "@/lib/collections";

import { Field, type FieldProps } from "./Field";

interface SessionsFieldProps extends FieldProps {
  value: readonly HallSession[];
  onChange: (sessions: HallSession[]) => void;
}

export function SessionsField({ value, onChange, ...fieldProps }: SessionsFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <Row gap={spacing.small} canWrap>
        {HALL_SESSIONS.map((session) => (
          <Chip
            key={session}
            role="checkbox"
            icon={SESSION_ICONS[session]}
            label={t(`common.session.${session}`)}
            isSelected={value.includes(session)}
            onPress={() => onChange(toggleItem(value, session).sort())}
          />
        ))}
      </Row>
    </Field>
  );
}
