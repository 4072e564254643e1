import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { applyPan, applyZoom, type Size, type ZoomTransform } from '../../model/zoom';

const DOUBLE_TAP_SCALE = 2.5;

export interface ZoomProps {
  /** Turning it false resets the zoom. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

export function ZoomableView({
  isZoomed,
  onZoomChange,
  children,
}: ZoomProps & { children: ReactNode }): ReactNode {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      translateX.set(withTiming(0));
      translateY.set(withTiming(0));
    }
  }, [isZoomed, scale, translateX, translateY]);

  const getTransform = (): ZoomTransform => {
    'worklet';
    return { scale: scale.get(), x: translateX.get(), y: translateY.get() };
  };

  const setTransform = (transform: ZoomTransform): void => {
    'worklet';
    scale.set(transform.scale);
    translateX.set(transform.x);
    translateY.set(transform.y);
  };

  const computeZoom = (factor: number, x: number, y: number): ZoomTransform => {
    'worklet';
    return applyZoom(
      getTransform(),
      factor,
      { x: x - viewport.width / 2, y: y - viewport.height / 2 },
      viewport,
    );
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => setTransform(computeZoom(scaleChange, focalX, focalY)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  // At scale 1 the pager handles horizontal drags.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setTransform(applyPan(getTransform(), { x: changeX, y: changeY }, viewport)),
    );

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .withTestId('double-tap')
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        const target = computeZoom(DOUBLE_TAP_SCALE, x, y);
        setTransform({ scale: withTiming(target.scale), x: withTiming(target.x), y: withTiming(target.y) });
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
