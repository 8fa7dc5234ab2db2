import { useLayoutEffect, useRef } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_OFFSET = 14;
const VERTICAL_TOLERANCE = 10;
/** The part of the grid inside the screen edge from which a swipe opens the drawer. */
const DRAWER_EDGE_OVERLAP = 20;
const STEP_OFFSET = 56;
/** A flick counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.3;
const ENTRY_OFFSET = 28;
const TRANSPARENT_OFFSET = 90;
const TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

interface MonthSwipe {
  swipeGesture: PanGesture;
  gridStyle: AnimatedStyle<ViewStyle>;
}

/** Calls `onStep` with -1 or 1 after a horizontal swipe, and slides the grid in when `month` changes. */
export function useMonthSwipe(month: string, onStep: (step: number) => void): MonthSwipe {
  const offset = useSharedValue(0);
  const previousMonthRef = useRef(month);

  useLayoutEffect(() => {
    if (month === previousMonthRef.current) return;
    const entryOffset = month > previousMonthRef.current ? ENTRY_OFFSET : -ENTRY_OFFSET;
    previousMonthRef.current = month;
    offset.set(withSequence(withTiming(entryOffset, { duration: 0 }), withTiming(0, TIMING)));
  }, [month, offset]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .hitSlop({ left: -DRAWER_EDGE_OVERLAP })
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      offset.set(withTiming(0, TIMING));
      if (isCompleted && Math.abs(distance) > STEP_OFFSET) {
        scheduleOnRN(onStep, distance < 0 ? 1 : -1);
      }
    });

  const gridStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / TRANSPARENT_OFFSET),
    transform: [{ translateX: offset.get() }],
  }));
  return { swipeGesture, gridStyle };
}
