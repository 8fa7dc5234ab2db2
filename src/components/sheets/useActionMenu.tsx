import type { LucideIcon } from "lucide-react-native";

import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { useDialog } from "@/contexts/dialog";

import { Sheet } from "./Sheet";

export interface MenuAction {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => unknown;
}

/** Returns a function that lists `actions` on a sheet. */
export function useActionMenu(): (title: string, actions: readonly MenuAction[]) => void {
  const { showDialog, hideDialog } = useDialog();

  function runAction(action: MenuAction): void {
    hideDialog();
    action.onPress();
  }

  return (title, actions) =>
    showDialog(
      <Sheet title={title} onClose={hideDialog}>
        <ListCard isMuted>
          {actions.map((action) => (
            <ListRow
              key={action.title}
              {...action}
              hasChevron={false}
              onPress={() => runAction(action)}
            />
          ))}
        </ListCard>
      </Sheet>,
    );
}
