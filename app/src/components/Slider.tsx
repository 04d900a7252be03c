import { useState } from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radius, sizes } from '../styles/theme';

const THUMB = 26;
/** A finger that goes this far sideways is sliding, and not scrolling the page. */
const SLIDE_FROM = 4;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

interface Props {
  label: string;
  value: number;
  /** The value as a screen reader says it. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: Props) {
  const [travel, setTravel] = useState(1);
  const [held, setHeld] = useState(false);
  const offset = ((value - min) / (max - min)) * travel;

  function choose(wanted: number) {
    const stepped = Math.round(wanted / step) * step;
    onChange(Math.min(max, Math.max(min, stepped)));
  }
  const follow = ({ x }: { x: number }) =>
    choose(min + ((x - THUMB / 2) / travel) * (max - min));

  // React Native's types do not list `onKeyDown` yet.
  const keyboard = {
    focusable: true,
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
      const steps = STEPS_BY_KEY[event.nativeEvent.key];
      if (!steps) return;
      event.preventDefault();
      choose(value + steps * step);
    },
  };

  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLIDE_FROM, SLIDE_FROM])
    .onBegin(() => setHeld(true))
    .onUpdate(follow)
    .onFinalize(() => setHeld(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(THUMB / 2)
    .onStart(follow);

  return (
    <GestureDetector gesture={Gesture.Race(slide, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          choose(actionName === 'increment' ? value + step : value - step)
        }
        onLayout={event => setTravel(event.nativeEvent.layout.width - THUMB)}
        style={styles.target}
        {...keyboard}
      >
        <View style={styles.track}>
          <View style={[styles.filled, { width: offset + THUMB / 2 }]} />
        </View>
        <View style={[styles.thumb, held && styles.held, { left: offset }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.target, justifyContent: 'center' },
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  filled: { flex: 1, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  held: { backgroundColor: colors.primary },
});
