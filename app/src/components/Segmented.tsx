import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../styles/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';
import { useIsCramped } from './useIsCramped';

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
  const isCramped = useIsCramped();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isCramped && styles.across]}
    >
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isCramped && styles.share,
              checked && styles.checked,
            ]}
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
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  across: { flexDirection: 'row' },
  share: { flex: 1 },
  segment: {
    minHeight: sizes.target,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.iconTile,
  },
  checked: { backgroundColor: colors.selected },
});
