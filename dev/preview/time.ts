import { SECOND } from '@mitaine/contract';
import { useEffect, useState } from 'react';

const HOURS_AND_MINUTES = new Intl.DateTimeFormat('en-CA', {
  timeStyle: 'short',
  hourCycle: 'h23',
});

export const timeOfDay = (instant: string | number) =>
  HOURS_AND_MINUTES.format(new Date(instant));

export function useClock(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticks = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(ticks);
  }, []);
  return now;
}

export const useTimeOfDay = () => timeOfDay(useClock());
