import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import { colors, radius, space } from '../../styles/theme';

const SWIPE_FROM = 12;
const DELETE_FROM = 80;

interface Props {
  onDelete: () => void;
  /** The release that ends a swipe must not also press what is under it. */
  children: (swiping: boolean) => ReactNode;
}

/** A row that, swiped to the left, asks for its deletion and slides back. */
export function SwipeToDelete({ onDelete, children }: Props) {
  const [shift] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-SWIPE_FROM)
    .failOffsetY([-SWIPE_FROM, SWIPE_FROM])
    .onStart(() => setSwiping(true))
    .onUpdate(({ translationX }) => shift.setValue(Math.min(0, translationX)))
    .onEnd(({ translationX }, completed) => {
      if (completed && translationX <= -DELETE_FROM) onDelete();
      Animated.timing(shift, {
        toValue: 0,
        duration: 200,
        useNativeDriver: false,
      }).start(() => setSwiping(false));
    });
  const opacity = shift.interpolate({
    inputRange: [-DELETE_FROM, 0],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.frame}>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.under, { opacity }]}
        >
          <Icon name="trash-2" color={colors.onColor} />
        </Animated.View>
        <Animated.View
          style={[styles.row, { transform: [{ translateX: shift }] }]}
        >
          {children(swiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  under: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.danger,
  },
  row: { backgroundColor: colors.surface },
});
