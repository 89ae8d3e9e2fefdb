import { useEffect, useState } from 'react';

/** Counts against the clock, because timers stop while the user is in their mail app. */
export function useCountdown(durationS: number) {
  const [startMs, setStartMs] = useState(Date.now);
  const [remainingS, setRemainingS] = useState(durationS);

  useEffect(() => {
    const timer = setInterval(
      () =>
        setRemainingS(
          Math.max(0, Math.round(durationS - (Date.now() - startMs) / 1000)),
        ),
      1000,
    );
    return () => clearInterval(timer);
  }, [startMs, durationS]);

  function restartCountdown() {
    setStartMs(Date.now());
    setRemainingS(durationS);
  }

  return { remainingS, restartCountdown };
}
