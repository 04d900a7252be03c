import { ArrivalDto, SCHOOL_WEEK, uuid } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { WeekdaysField } from '../../components/form/WeekdaysField';
import { Notice } from '../../components/Notice';
import { forWatch, useManagedWatch } from '../../components/watchList/forWatch';
import { ItemEditor } from '../../components/watchList/ItemEditor';
import { useArrivals } from '../../hooks/useArrivals';

const SCHOOL_MORNING = { time: '08:15', weekdays: SCHOOL_WEEK, enabled: true };

function ArrivalEditor({ itemId }: { itemId?: string }) {
  const { t } = useTranslation();
  const { list, zones } = useArrivals(useManagedWatch().child);
  // A zone that is still in the outbox has no id that the server would know.
  const choices = zones.records.filter(({ id }) => !uuid.check(id));
  const onlyChoice = choices.length === 1 ? choices[0] : undefined;
  return (
    <ItemEditor
      subject="arrivals"
      list={list}
      itemId={itemId}
      dto={ArrivalDto}
      proposal={{ ...SCHOOL_MORNING, zoneId: onlyChoice?.id ?? '' }}
      nameOf={({ zoneId, time }) =>
        t('arrivals.name', { zone: zones.find(zoneId)?.name, time })
      }
    >
      <ChoiceField
        name="zoneId"
        label={t('arrivals.zone')}
        options={choices.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {choices.length < zones.records.length && (
        <Notice icon="clock" message={t('arrivals.zoneWaiting')} />
      )}
      <DateTimeField
        name="time"
        mode="time"
        label={t('arrivals.time')}
        hint={t('arrivals.timeHint')}
      />
      <WeekdaysField name="weekdays" label={t('watchList.days')} />
    </ItemEditor>
  );
}

export const ArrivalEditorScreen = forWatch(ArrivalEditor);
