import { router } from 'expo-router';
import { useState } from 'react';
import { hasCode } from '@/core/errors';
import { showError } from '@/ui/design';

export const openPaywall = (): void => router.navigate('/paywall');

export function showFailure(error: unknown): void {
  if (hasCode(error, 'trial-ended')) openPaywall();
  else showError(error);
}

/** Runs work that the user asked for. A failure is shown, and the answer is then undefined. */
export async function attempt<Result>(work: () => Promise<Result>): Promise<Result | undefined> {
  try {
    return await work();
  } catch (error) {
    showFailure(error);
    return undefined;
  }
}

/** `attempt`, for a control that shows while it is busy. */
export function useAction<Arguments extends unknown[], Result>(
  work: (...input: Arguments) => Promise<Result>,
): { run(...input: Arguments): Promise<Result | undefined>; busy: boolean } {
  const [running, setRunning] = useState(0);
  return {
    busy: running > 0,
    run(...input) {
      setRunning((count) => count + 1);
      return attempt(() => work(...input)).finally(() => setRunning((count) => count - 1));
    },
  };
}
