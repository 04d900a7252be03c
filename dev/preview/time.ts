import { useNow } from '@mitaine/app/src/hooks/useNow';
import { SECOND } from '@mitaine/contract';

const HOURS_AND_MINUTES = new Intl.DateTimeFormat('en-CA', {
  timeStyle: 'short',
  hourCycle: 'h23',
});

export const timeOfDay = (instant: string | number) =>
  HOURS_AND_MINUTES.format(new Date(instant));

export const useTimeOfDay = () => timeOfDay(useNow(SECOND));
