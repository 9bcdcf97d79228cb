import { create } from 'zustand';
import type { Instant } from '@/core/time';

const useClock = create(() => ({ now: Date.now() }));

export const advanceClock = (): void => useClock.setState({ now: Date.now() });

/** The time for rendering. It moves on each minute and each return to the app. */
export const useNow = (): Instant => useClock((clock) => clock.now);
