import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { onWake } from '../services/phoneState';

/** The server's time in milliseconds, read at each interval and on return from the background. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const tick = () => setNow(clock.now());
    const timer = setInterval(tick, intervalMs);
    const stops = [onWake(tick), clock.offsetMs.subscribe(tick)];
    tick();
    return () => {
      clearInterval(timer);
      stops.forEach(stop => stop());
    };
  }, [clock, intervalMs]);

  return now;
}
