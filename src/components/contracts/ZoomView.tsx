import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const DOUBLE_TAP_ZOOM = 3;

export interface ZoomViewProps {
  /** 1 fits the content to the view. */
  zoom: number;
  maxZoom: number;
  onZoomChange: (zoom: number) => void;
  children: ReactNode;
}

/** Limits `offset` so that content of `length`, magnified by `scale`, still covers the view. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.max(-maxOffset, Math.min(offset, maxOffset));
}

/** Magnifies `children` by pinching or double-tapping, and moves them by dragging. */
export function ZoomView({ zoom, maxZoom, onZoomChange, children }: ZoomViewProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(zoom);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom]);

  /** Sets the offset that keeps the content at (`x`, `y`) in place at `nextScale`. */
  const anchorContent = (x: number, y: number, nextScale: number): void => {
    "worklet";
    const ratio = nextScale / scale.get();
    offset.set({
      x: (x - width / 2) * (1 - ratio) + clampOffset(offset.get().x, width, scale.get()) * ratio,
      y: (y - height / 2) * (1 - ratio) + clampOffset(offset.get().y, height, scale.get()) * ratio,
    });
  };

  const pinch = Gesture.Pinch()
    .withTestId("pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = Math.max(1, Math.min(scale.get() * scaleChange, maxZoom));
      anchorContent(focalX, focalY, nextScale);
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offset.set({
        x: clampOffset(offset.get().x + changeX, width, scale.get()),
        y: clampOffset(offset.get().y + changeY, height, scale.get()),
      });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const isZoomed = scale.get() > 1;
      if (!isZoomed) anchorContent(x, y, DOUBLE_TAP_ZOOM);
      scheduleOnRN(onZoomChange, isZoomed ? 1 : DOUBLE_TAP_ZOOM);
    });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, width, scale.get()) },
      { translateY: clampOffset(offset.get().y, height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    // An Android modal is a separate window, which the app's gesture root does not reach.
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
        <View
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={(event) => setSize(event.nativeEvent.layout)}
        >
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
