import { View } from 'react-native';
import { ListGroup } from './ListGroup';
import { RadioRow, type RowProps } from './ListRow';
import type { ChoiceProps } from './Segmented';

interface Props<Value extends string> extends ChoiceProps<Value> {
  options: readonly ({ value: Value; label: string } & Pick<
    RowProps,
    'detail' | 'icon' | 'tint' | 'leading'
  >)[];
}

/** One of several options, each on its own row. */
export function RadioList<Value extends string>({
  label,
  options,
  value: chosen,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map(({ value, label: title, ...row }) => (
          <RadioRow
            key={value}
            title={title}
            checked={value === chosen}
            onPress={() => onChange(value)}
            {...row}
          />
        ))}
      </ListGroup>
    </View>
  );
}
