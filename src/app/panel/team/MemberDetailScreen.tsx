import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { Screen } from "@/components/screen/Screen";
import { useConfirmDeletion } from "@/components/sheets/useConfirmDeletion";
import { MissingRecordState } from "@/components/states";
import { useSyncEngine, useSyncStatus, useTable } from "@/contexts/store";
import type { Member } from "@/lib/api/types";

import { MemberSettings } from "./components/MemberSettings";

export function MemberDetailScreen({
  route,
  navigation,
}: PanelScreenProps<"MemberDetail">): ReactNode {
  const { t } = useTranslation();
  const { apiClient, syncLoop } = useSyncEngine();
  const confirmDeletion = useConfirmDeletion();
  const isOnline = useSyncStatus((status) => status.isOnline);
  // Keeps the content in place while the screen closes after the removal has synced.
  const [removedMember, setRemovedMember] = useState<Member>();
  const member = useTable("members").get(route.params.memberId) ?? removedMember;

  async function removeMember({ id, name }: Member): Promise<void> {
    const isRemoved = await confirmDeletion({
      title: t("team.remove.title"),
      message: t("team.remove.message", { name }),
      confirmLabel: t("team.remove.confirm"),
      successMessage: t("team.remove.done"),
      sendRequest() {
        setRemovedMember(member);
        return apiClient.DELETE("/members/{id}", { params: { path: { id } } });
      },
    });
    if (!isRemoved) return;
    void syncLoop.requestSync();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t("team.memberTitle")}
      footer={
        member && (
          <Button
            variant="dangerTinted"
            icon={UserMinus}
            label={t("team.remove.action")}
            isFlexible
            isDisabled={!isOnline}
            onPress={() => removeMember(member)}
          />
        )
      }
    >
      {member ? (
        <MemberSettings member={member} />
      ) : (
        <MissingRecordState onBack={() => navigation.goBack()} />
      )}
    </Screen>
  );
}
