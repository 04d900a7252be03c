import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import { colors, space } from '../../styles/theme';

const SWIPE_FROM = 12;
const DELETE_FROM = 80;

interface Props {
  onDelete: () => void;
  children: ReactNode;
}

/** A row that, swiped to the left, asks for its deletion and slides back. */
export function SwipeToDelete({ onDelete, children }: Props) {
  const [shift] = useState(() => new Animated.Value(0));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-SWIPE_FROM)
    .failOffsetY([-SWIPE_FROM, SWIPE_FROM])
    .onUpdate(({ translationX }) => shift.setValue(Math.min(0, translationX)))
    .onEnd(({ translationX }, completed) => {
      if (completed && translationX <= -DELETE_FROM) onDelete();
      Animated.timing(shift, {
        toValue: 0,
        duration: 200,
        useNativeDriver: true,
      }).start();
    });
  const opacity = shift.interpolate({
    inputRange: [-DELETE_FROM, 0],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.under, { opacity }]}
        >
          <Icon name="trash-2" color={colors.onColor} />
        </Animated.View>
        <Animated.View
          style={[styles.row, { transform: [{ translateX: shift }] }]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  under: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.danger,
  },
  row: { backgroundColor: colors.surface },
});
