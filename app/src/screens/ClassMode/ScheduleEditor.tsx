import { ClassScheduleDto, SCHOOL_WEEK } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/form/DateTimeField';
import { WeekdaysField } from '../../components/form/WeekdaysField';
import { Notice } from '../../components/Notice';
import { forWatch, useManagedWatch } from '../../components/watchList/forWatch';
import { ItemEditor } from '../../components/watchList/ItemEditor';
import { useClassSchedules } from '../../hooks/useWatchLists';

const WHOLE_SCHOOL_DAY = {
  weekdays: SCHOOL_WEEK,
  start: '08:00',
  end: '15:30',
  enabled: true,
};

export const hoursOf = ({ start, end }: ClassScheduleDto) =>
  `${start} – ${end}`;

function ScheduleEditor({ itemId }: { itemId?: string }) {
  const { t } = useTranslation();
  const schedules = useClassSchedules(useManagedWatch().child);
  return (
    <ItemEditor
      subject="classMode"
      list={schedules}
      itemId={itemId}
      dto={ClassScheduleDto}
      proposal={WHOLE_SCHOOL_DAY}
      nameOf={hoursOf}
    >
      {!itemId && (
        <Notice
          message={t('classMode.wholeDay')}
          detail={t('classMode.wholeDayWhy')}
        />
      )}
      <DateTimeField name="start" mode="time" label={t('classMode.start')} />
      <DateTimeField name="end" mode="time" label={t('classMode.end')} />
      <WeekdaysField name="weekdays" label={t('watchList.days')} />
    </ItemEditor>
  );
}

export const ScheduleEditorScreen = forWatch(ScheduleEditor);
