import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../styles/theme';
import { AppText } from '../AppText';
import type { ChoiceProps } from '../Segmented';
import { Tappable } from '../Tappable';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

interface Props extends Pick<ChoiceProps<string>, 'label' | 'options'> {
  name: string;
}

/** One of many short options, wrapped over a few lines. */
export function TagsField({ name, label, options }: Props) {
  const { value, error, change } = useFormField<string>(name);
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.tags}>
        {options.map(option => {
          const checked = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={checked}
              onPress={() => change(option.value)}
              style={[styles.tag, checked && styles.checked]}
            >
              <AppText variant="label" color={checked ? 'onColor' : 'text'}>
                {option.label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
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
