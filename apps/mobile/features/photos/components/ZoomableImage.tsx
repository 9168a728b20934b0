import { Column, IconButton, Row } from '@forecount/ui';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  INITIAL_TRANSFORM,
  MIN_SCALE,
  scaleImage,
  translateImage,
} from '../models/zoom';

const BUTTON_ZOOM_FACTOR = 2;
const DOUBLE_TAP_ZOOM_FACTOR = 3;
const MAX_TAP_DISTANCE = 24;

interface ZoomableImageProps {
  uri: string;
  label: string;
}

export function ZoomableImage({ uri, label }: ZoomableImageProps): ReactNode {
  const { t } = useTranslation('photos');
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const transform = useSharedValue(INITIAL_TRANSFORM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focalPoint = { x: focalX, y: focalY };
      transform.set(
        scaleImage(transform.get(), scaleChange, focalPoint, viewport),
      );
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const offset = { x: changeX, y: changeY };
      transform.set(translateImage(transform.get(), offset, viewport));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const current = transform.get();
      const target =
        current.scale > MIN_SCALE
          ? INITIAL_TRANSFORM
          : scaleImage(current, DOUBLE_TAP_ZOOM_FACTOR, { x, y }, viewport);
      transform.set(withTiming({ ...target }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const imageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function updateViewport({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    setViewport({ width, height });
    transform.set(INITIAL_TRANSFORM);
  }

  function zoomImage(factor: number): void {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    const target = scaleImage(transform.get(), factor, center, viewport);
    transform.set(withTiming({ ...target }));
  }

  // A Modal is outside the app's root view on Android, so gestures need their own.
  return (
    <Column flex={1}>
      <GestureHandlerRootView>
        <GestureDetector gesture={gesture}>
          <View onLayout={updateViewport} style={styles.viewport}>
            <Animated.View
              testID="zoomed-photo"
              style={[styles.fill, imageStyle]}
            >
              <Image
                accessible
                accessibilityLabel={label}
                source={{ uri }}
                contentFit="contain"
                cachePolicy="none"
                allowDownscaling={false}
                draggable={false}
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <Row gap="md" justify="center" padding="md">
        <IconButton
          variant="secondary"
          icon="magnify-minus-outline"
          label={t('zoomOut')}
          onPress={() => zoomImage(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          variant="secondary"
          icon="magnify-plus-outline"
          label={t('zoomIn')}
          onPress={() => zoomImage(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
});
