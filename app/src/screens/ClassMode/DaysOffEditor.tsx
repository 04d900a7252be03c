import { dayAfter, DaysOffDto, type LocalDay } from '@mitaine/contract';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/form/DateTimeField';
import { TextField } from '../../components/form/TextField';
import { forWatch, useManagedWatch } from '../../components/watchList/forWatch';
import { ItemEditor } from '../../components/watchList/ItemEditor';
import { useCalendarWords } from '../../hooks/useCalendarWords';
import { useClassMode } from '../../hooks/useClassMode';

function RangeFields() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<DaysOffDto>();
  function keepInOrder(firstDay: LocalDay) {
    if (firstDay > values.lastDay)
      void setValues({ ...values, firstDay, lastDay: firstDay });
  }
  return (
    <>
      <DateTimeField
        name="firstDay"
        mode="date"
        label={t('daysOff.firstDay')}
        onPicked={keepInOrder}
      />
      <DateTimeField
        name="lastDay"
        mode="date"
        label={t('daysOff.lastDay')}
        hint={t('daysOff.effect')}
      />
    </>
  );
}

function DaysOffEditor({ itemId }: { itemId?: string }) {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const { daysOff, today } = useClassMode(useManagedWatch().child);
  const tomorrow = dayAfter(today);
  return (
    <ItemEditor
      subject="daysOff"
      list={daysOff}
      itemId={itemId}
      dto={DaysOffDto}
      proposal={{ label: '', firstDay: tomorrow, lastDay: tomorrow }}
      asTyped={({ label }) => ({ label: label ?? '' })}
      faultsOf={({ lastDay }) =>
        lastDay < today ? { lastDay: 'day_has_passed' } : undefined
      }
      nameOf={range => range.label ?? words.range(range)}
    >
      <TextField
        name="label"
        label={t('daysOff.label')}
        placeholder={t('daysOff.labelExample')}
        autoComplete="off"
        enterKeyHint="done"
      />
      <RangeFields />
    </ItemEditor>
  );
}

export const DaysOffEditorScreen = forWatch(DaysOffEditor);
