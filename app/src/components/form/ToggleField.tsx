import { AppText } from '../AppText';
import { ToggleRow, type RowProps } from '../ListRow';
import { useFormField } from './useFormField';

interface Props extends Omit<RowProps, 'children'> {
  name: string;
  disabledReason?: string;
}

/** A row for a `ListGroup`. */
export function ToggleField({ name, ...row }: Props) {
  const { value, error, change } = useFormField<boolean>(name);
  return (
    <ToggleRow checked={value} onChange={change} {...row}>
      {!!error && (
        <AppText role="alert" variant="detail" color="danger">
          {error}
        </AppText>
      )}
    </ToggleRow>
  );
}
