import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/layout";
import { Screen, type ScreenProps } from "@/components/screen/Screen";
import { radii, spacing } from "@/constants/theme";
import { createStylesHook } from "@/contexts/theme";

const STEP_NAMES = ["file", "check", "import"] as const;

type StepName = (typeof STEP_NAMES)[number];

interface StepScreenProps extends Pick<ScreenProps, "footer" | "children"> {
  stepName: StepName;
}

export function StepScreen({ stepName, ...screenProps }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("imports.title")} toolbar={<Stepper stepName={stepName} />} {...screenProps} />
  );
}

function Stepper({ stepName }: { stepName: StepName }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STEP_NAMES.indexOf(stepName);
  const label = t("imports.stepLabel", {
    number: currentIndex + 1,
    name: t(`imports.steps.${stepName}`),
  });

  return (
    <Row
      accessible
      role="summary"
      aria-label={label}
      gap={6}
      align="flex-start"
      style={styles.stepper}
    >
      {STEP_NAMES.map((name, index) => (
        <Column key={name} gap={6} isFlexible>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <Row gap={spacing.tiny}>
            <AppText variant="label" color={index <= currentIndex ? "action" : "secondaryText"}>
              {`${index + 1}. ${t(`imports.steps.${name}`)}`}
            </AppText>
            {index < currentIndex && <Icon icon={Check} size={14} color="action" />}
          </Row>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: { paddingHorizontal: spacing.tiny, paddingTop: spacing.tiny },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.freeMarker },
  reachedBar: { backgroundColor: colors.action },
}));
