import { useEffect, useState } from 'react';

const GPS_ADVICE_DELAY_S = 30;
const HOLD_HINT_DURATION_MS = 3000;

/** Picks the one message that replaces the goal bar, as a key under `run.notice`, or null. */
export function useNotice(run) {
  const [finishTapCount, setFinishTapCount] = useState(0);

  useEffect(() => {
    if (finishTapCount === 0) return undefined;
    const timeoutId = setTimeout(() => setFinishTapCount(0), HOLD_HINT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [finishTapCount]);

  function getNoticeName() {
    if (finishTapCount > 0) return 'holdToFinish';
    if (run.hasSaveFailed) return 'saveFailed';
    const needsAdvice = run.status === 'waiting' && run.waitingSeconds >= GPS_ADVICE_DELAY_S;
    return needsAdvice ? 'waitingAdvice' : null;
  }

  return {
    noticeName: getNoticeName(),
    showHoldHint: () => setFinishTapCount((count) => count + 1),
  };
}
