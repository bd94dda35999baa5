import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { radius, space, usePalette } from '../../theme';
import { Glyph } from '../common';

const SLOP = 12;
const FAR_ENOUGH = 64;

interface SwipeToDeleteProps {
  testID: string;
  onBegin: () => void;
  onEnd: (isFarEnough: boolean) => void;
  children: ReactNode;
}

export function SwipeToDelete({
  testID,
  onBegin,
  onEnd,
  children,
}: SwipeToDeleteProps) {
  const { dangerFill, onFill } = usePalette();
  const [translateX] = useState(() => new Animated.Value(0));
  const opacity = translateX.interpolate({
    inputRange: [-SLOP, 0],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  const swipe = usePanGesture({
    testID,
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onActivate: onBegin,
    onUpdate: ({ translationX }) =>
      translateX.setValue(Math.min(translationX, 0)),
    onDeactivate({ translationX, canceled }) {
      Animated.timing(translateX, {
        toValue: 0,
        duration: 160,
        useNativeDriver: false,
      }).start();
      onEnd(!canceled && translationX <= -FAR_ENOUGH);
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View
          style={[styles.behind, { backgroundColor: dangerFill, opacity }]}
        >
          <Glyph name="delete" color={onFill} />
        </Animated.View>
        <Animated.View style={{ transform: [{ translateX }] }}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.lg,
    borderRadius: radius.card,
  },
});
