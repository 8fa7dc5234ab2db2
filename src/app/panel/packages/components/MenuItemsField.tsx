import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

import { Card } from "@/components/Card";
import { CountedSectionTitle } from "@/components/CountedSectionTitle";
import { MAX_MENU_ITEM_COUNT } from "@/constants/limits";
import { sizes, spacing } from "@/constants/theme";
import { useServices } from "@/contexts/services";

import type { PackageForm } from "../packageForm";

import { MenuItemRow } from "./MenuItemRow";
import { NewItemField } from "./NewItemField";

/** The list's pan gesture covers only the handles. A swipe anywhere else scrolls the screen. */
const HANDLE_AREA = { left: 0, width: sizes.touchTarget };
/** Less than the distance at which the screen's scroll view takes over a touch. */
const DRAG_ACTIVATION_DISTANCE = 2;

/**
 * The list does not scroll, so that `ScreenScroll` keeps its inputs above the keyboard.
 * `NestableDraggableFlatList` needs its own scroll container, and it passes a node handle to
 * `measureLayout`, which the new architecture refuses.
 */
export function MenuItemsField({ form }: { form: PackageForm }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { fields, append, remove, move } = useFieldArray({ control: form.control, name: "items" });

  function addItems(texts: string[]): void {
    const items = texts.map((text) => ({ text }));
    append(items, { shouldFocus: false });
  }

  function moveItem(fromIndex: number, toIndex: number): void {
    if (toIndex === fromIndex || toIndex < 0 || toIndex >= fields.length) return;
    move(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(t("packages.items.moved", { number: toIndex + 1 }));
  }

  return (
    <Card>
      <CountedSectionTitle
        title={t("packages.items.title")}
        count={fields.length}
        limit={MAX_MENU_ITEM_COUNT}
      />
      <DraggableFlatList
        data={fields}
        keyExtractor={(field) => field.id}
        renderItem={({ item, drag, isActive }) => {
          const index = fields.indexOf(item);
          return (
            <MenuItemRow
              form={form}
              index={index}
              isDragged={isActive}
              onDragStart={drag}
              onMove={(offset) => moveItem(index, index + offset)}
              onRemove={() => remove(index)}
            />
          );
        }}
        onDragBegin={haptics.playSelection}
        onPlaceholderIndexChange={haptics.playSelection}
        onDragEnd={({ from, to }) => moveItem(from, to)}
        dragHitSlop={HANDLE_AREA}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        scrollEnabled={false}
        initialNumToRender={MAX_MENU_ITEM_COUNT}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
      />
      <NewItemField
        form={form}
        remainingCount={MAX_MENU_ITEM_COUNT - fields.length}
        onAdd={addItems}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.card, marginTop: -spacing.small },
});
