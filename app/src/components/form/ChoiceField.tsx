import type { ComponentProps } from 'react';
import { RadioList } from '../RadioList';
import { Segmented } from '../Segmented';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

interface Props extends Pick<
  ComponentProps<typeof RadioList>,
  'label' | 'options'
> {
  name: string;
  /** Side by side, for two or three short options. */
  segmented?: boolean;
}

export function ChoiceField({ name, label, options, segmented }: Props) {
  const { value, error, change } = useFormField<string>(name);
  const Choice = segmented ? Segmented : RadioList;
  return (
    <FieldFrame label={label} error={error}>
      <Choice label={label} options={options} value={value} onChange={change} />
    </FieldFrame>
  );
}
