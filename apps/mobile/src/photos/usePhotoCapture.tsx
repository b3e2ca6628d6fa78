import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useSession } from '../session';
import { LimitSheet, useUsage } from '../subscription';
import { CaptureSheet } from './components/CaptureSheet';
import type { PhotoKind } from './pendingPhotos';
import { countRemainingPhotos } from './quota';

// After this time the cached usage decides; the server still enforces the quota.
const USAGE_TIMEOUT_MS = 3_000;

/** The quota check and the sheets that follow it. The caller renders `sheets`. */
export function usePhotoCapture(defaultKind: PhotoKind, onQueued?: () => void) {
  const session = useSession();
  const { refetch: refetchUsage } = useUsage();
  const [step, setStep] = useState<'idle' | 'checking' | 'capture' | 'limit'>('idle');
  const [remainingCount, setRemainingCount] = useState<number | null>(null);

  async function checkQuota(): Promise<void> {
    Keyboard.dismiss();
    setStep('checking');
    await new Promise(resolve => {
      const timeout = setTimeout(resolve, USAGE_TIMEOUT_MS);
      void refetchUsage()
        .then(resolve)
        .finally(() => clearTimeout(timeout));
    });
    const count = countRemainingPhotos(session);
    setRemainingCount(count);
    setStep(count === 0 ? 'limit' : 'capture');
  }

  const closeSheets = () => setStep('idle');
  const sheets = (
    <>
      <CaptureSheet
        defaultKind={defaultKind}
        remainingCount={remainingCount}
        visible={step === 'capture'}
        onClose={closeSheets}
        onQueued={onQueued}
      />
      <LimitSheet limit="photos" visible={step === 'limit'} onClose={closeSheets} />
    </>
  );
  return { isChecking: step === 'checking', sheets, startCapture: () => void checkQuota() };
}
