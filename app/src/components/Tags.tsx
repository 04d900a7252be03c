import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../styles/theme';
import { AppText } from './AppText';
import { RadioList } from './RadioList';
import type { ChoiceProps } from './Segmented';
import { Tappable } from './Tappable';
import { useIsCramped } from './useIsCramped';

/** One of many short options, wrapped over a few lines. */
export function Tags<Value extends string>(choice: ChoiceProps<Value>) {
  const { label, options, value, onChange } = choice;
  // In large text each would take a line anyway.
  if (useIsCramped()) return <RadioList {...choice} />;
  return (
    <View role="radiogroup" aria-label={label} style={styles.tags}>
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.tag, checked && styles.checked]}
          >
            <AppText variant="label" color={checked ? 'onColor' : 'text'}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tag: {
    minHeight: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
