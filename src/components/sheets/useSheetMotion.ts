import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ENTRY_OFFSET = 320;
const DISMISS_OFFSET = 90;
const DISMISS_VELOCITY = 900;
/** Longer than the fade of a closing sheet. */
const RETURN_DELAY_MS = 260;
// Reanimated skips timing animations when the system asks for reduced motion.
const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

interface SheetMotion {
  dragGesture: PanGesture;
  panelStyle: AnimatedStyle<ViewStyle>;
  backdropStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in, and calls `onDismiss` when it is dragged down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const offset = useSharedValue(ENTRY_OFFSET);

  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissed =
        isCompleted && (translationY > DISMISS_OFFSET || velocityY > DISMISS_VELOCITY);
      if (isDismissed) scheduleOnRN(onDismiss);
      // A dismissed sheet stays open if it holds an edited form.
      offset.set(withDelay(isDismissed ? RETURN_DELAY_MS : 0, withTiming(0, TIMING)));
    });

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - offset.get() / ENTRY_OFFSET),
  }));
  return { dragGesture, panelStyle, backdropStyle };
}
