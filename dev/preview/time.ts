import { SECOND } from '@mitaine/contract';
import { useEffect, useState } from 'react';

export function timeOfDay(instant: string | number): string {
  const time = new Date(instant);
  // `Intl` would add a tenth to the phone's start.
  return [time.getHours(), time.getMinutes()]
    .map(part => `${part}`.padStart(2, '0'))
    .join(':');
}

export function useClock(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticks = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(ticks);
  }, []);
  return now;
}

export const useTimeOfDay = () => timeOfDay(useClock());
