import { useEffect, useState } from 'react';
import { useServices } from '../services/appServices';

const REFRESH_INTERVAL_MS = 60_000;

/** The time, updated once a minute, for texts such as "2 min ago". */
export function useCurrentTimeMs(): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);

  useEffect(
    () => clock.startTimer(() => setTimeMs(clock.getTimeMs()), REFRESH_INTERVAL_MS),
    [clock, timeMs],
  );

  return timeMs;
}
