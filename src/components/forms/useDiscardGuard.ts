import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "@/components/sheets/useConfirm";

/** Asks before the user leaves an edited form. Call `allowLeaving` before navigating after a save. */
export function useDiscardGuard(isDirty: boolean): { allowLeaving: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
      return;
    }
    void confirm({
      title: t("common.discardForm.title"),
      message: t("common.discardForm.message"),
      confirmLabel: t("common.discardForm.confirm"),
      cancelLabel: t("common.discardForm.cancel"),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
