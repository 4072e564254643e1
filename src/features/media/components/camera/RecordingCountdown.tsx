import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ProgressBar } from '../../../../shared/ui';
import { VIDEO_LIMITS } from '../../model/limits';

const TICK_INTERVAL_MS = 250;

/** Counts down from its mount. The camera itself ends the recording at the limit. */
export function RecordingCountdown(): ReactNode {
  const { t } = useTranslation('media');
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    const startedAtMs = Date.now();
    const timer = setInterval(
      () => setElapsedSec(Math.floor((Date.now() - startedAtMs) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  const remainingSec = Math.max(0, VIDEO_LIMITS.maxDurationSec - elapsedSec);
  return (
    <>
      <AppText role="timer" variant="bodyStrong" isTabular isCentered>
        {t('camera.remainingTime', { count: remainingSec })}
      </AppText>
      <ProgressBar
        value={remainingSec / VIDEO_LIMITS.maxDurationSec}
        label={t('camera.remainingTimeLabel')}
        tone="negative"
      />
    </>
  );
}
