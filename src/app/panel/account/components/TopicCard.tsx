import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { IconAvatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Row } from "@/components/layout";
import type { Tone } from "@/constants/theme";

interface TopicCardProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  tone?: Tone;
}

export function TopicCard({ icon, title, tone, children }: TopicCardProps): ReactNode {
  return (
    <Card>
      <Row>
        <IconAvatar icon={icon} tone={tone} />
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
