import { TimeZoneRow } from '../../components/child/TimeZoneRow';
import { useFormField } from '../../components/form/useFormField';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';

export function TimeZoneField() {
  const { value, error, change } = useFormField<string>('timeZone');
  return (
    <>
      <ListGroup>
        <TimeZoneRow value={value} onChange={change} />
      </ListGroup>
      {!!error && <Notice tone="danger" message={error} />}
    </>
  );
}
