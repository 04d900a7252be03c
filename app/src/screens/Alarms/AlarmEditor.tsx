import { ALARM_CATEGORIES, AlarmDto, SCHOOL_WEEK } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { TextField } from '../../components/form/TextField';
import { WeekdaysField } from '../../components/form/WeekdaysField';
import { forWatch, useManagedWatch } from '../../components/watchList/forWatch';
import { ItemEditor } from '../../components/watchList/ItemEditor';
import { useAlarms } from '../../hooks/useWatchLists';
import { CATEGORY_LOOKS } from './categories';

const AFTER_SCHOOL: Required<AlarmDto> = {
  label: '',
  time: '17:30',
  weekdays: SCHOOL_WEEK,
  category: 'homework',
  enabled: true,
};

function AlarmEditor({ itemId }: { itemId?: string }) {
  const { t } = useTranslation();
  const alarms = useAlarms(useManagedWatch().child);
  return (
    <ItemEditor
      subject="alarms"
      list={alarms}
      itemId={itemId}
      dto={AlarmDto}
      proposal={AFTER_SCHOOL}
      nameOf={alarm => alarm.label}
    >
      <TextField
        name="label"
        label={t('alarms.label')}
        hint={t('alarms.labelHint')}
        autoComplete="off"
        enterKeyHint="done"
      />
      <DateTimeField
        name="time"
        mode="time"
        label={t('alarms.time')}
        hint={t('alarms.timeHint')}
      />
      <WeekdaysField name="weekdays" label={t('watchList.days')} />
      <ChoiceField
        name="category"
        label={t('alarms.category')}
        options={ALARM_CATEGORIES.map(value => ({
          value,
          label: t(`alarms.categories.${value}`),
          ...CATEGORY_LOOKS[value],
        }))}
      />
    </ItemEditor>
  );
}

export const AlarmEditorScreen = forWatch(AlarmEditor);
