import type { IsoTime } from '@mitaine/contract';
import { format } from 'date-fns/format';
import { nextSunday } from 'date-fns/nextSunday';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import { useServices } from '../../contexts/ServicesContext';
import { FieldFrame } from '../form/FieldFrame';
import { useFormField } from '../form/useFormField';
import { ListGroup } from '../ListGroup';
import { ToggleRow } from '../ListRow';

const PARTS = ['date', 'time'] as const;

const partsOf = (at: IsoTime | Date) => ({
  date: format(at, 'yyyy-MM-dd'),
  time: format(at, 'HH:mm'),
});

const instantOf = ({ date, time }: ReturnType<typeof partsOf>) =>
  parseISO(`${date}T${time}`).toISOString();

/** Whether an access ends by itself and, on the phone's clock, when. */
export function AccessEndField({
  disabledReason,
}: {
  disabledReason?: string;
}) {
  const { t } = useTranslation();
  const { DateTimeInput } = useDevice();
  const { clock } = useServices();
  const { value, error, change } = useFormField<IsoTime | null>('accessUntil');
  const sundayEvening = () =>
    instantOf({ ...partsOf(nextSunday(clock.now())), time: '18:00' });

  return (
    <>
      <ListGroup>
        <ToggleRow
          icon="clock"
          tint="amber"
          title={t('members.form.temporary')}
          detail={t('members.form.temporaryDetail')}
          disabledReason={disabledReason}
          checked={value !== null}
          onChange={temporary => change(temporary ? sundayEvening() : null)}
        />
      </ListGroup>
      {value !== null &&
        PARTS.map(part => (
          <FieldFrame
            key={part}
            label={t(`members.form.end.${part}`)}
            error={part === 'time' ? error : undefined}
          >
            <DateTimeInput
              mode={part}
              label={t(`members.form.end.${part}`)}
              value={partsOf(value)[part]}
              onChange={picked =>
                change(instantOf({ ...partsOf(value), [part]: picked }))
              }
            />
          </FieldFrame>
        ))}
    </>
  );
}
