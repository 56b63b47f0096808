import { useState, type PropsWithChildren, type ReactElement } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { ANIMATION_MILLISECONDS } from "@/components/ui/tokens";

const ACTIVATION_DISTANCE = 12;
const PAGING_DISTANCE = 70;
/** A release counts as the distance that its velocity would cover in this time. */
const VELOCITY_SECONDS = 0.1;

/** Moves `children` with the finger. A long or fast swipe slides them out and steps one month. */
export function MonthSwipe({
  onStep,
  children,
}: PropsWithChildren<{ onStep: (monthCount: number) => void }>): ReactElement {
  const [width, setWidth] = useState(0);
  const offset = useSharedValue(0);

  const enterMonth = (monthCount: number): void => {
    onStep(monthCount);
    offset.set(monthCount * width);
    offset.set(withTiming(0, { duration: ANIMATION_MILLISECONDS }));
  };

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * VELOCITY_SECONDS;
      if (Math.abs(distance) < PAGING_DISTANCE) {
        offset.set(withTiming(0));
        return;
      }
      const direction = Math.sign(distance);
      offset.set(
        withTiming(direction * width, { duration: ANIMATION_MILLISECONDS / 2 }, (isFinished) => {
          if (isFinished) scheduleOnRN(enterMonth, -direction);
        }),
      );
    });

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View
        style={animatedStyle}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
