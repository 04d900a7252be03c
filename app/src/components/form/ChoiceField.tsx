import type { ComponentProps } from 'react';
import { RadioList } from '../RadioList';
import { Segmented } from '../Segmented';
import { Tags } from '../Tags';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

const CHOICES = { list: RadioList, segmented: Segmented, tags: Tags };

interface Props extends Pick<
  ComponentProps<typeof RadioList>,
  'label' | 'options'
> {
  name: string;
  variant?: keyof typeof CHOICES;
}

export function ChoiceField({ name, label, options, variant = 'list' }: Props) {
  const { value, error, change } = useFormField<string>(name);
  const Choice = CHOICES[variant];
  return (
    <FieldFrame label={label} error={error}>
      <Choice label={label} options={options} value={value} onChange={change} />
    </FieldFrame>
  );
}
