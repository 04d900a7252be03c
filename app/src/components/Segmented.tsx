import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../styles/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of two or three short options, side by side. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            <AppText
              variant="strong"
              color={checked ? 'primary' : 'textSecondary'}
              center
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.iconTile,
  },
  checked: { backgroundColor: colors.selected },
});
