import { useState } from 'react';
import type { Job } from '@/core/events';
import { useConnectionEvents } from './context';

/** How far a long job has come, or null when it is not running. */
export function useJobProgress(job: Job): { done: number; total: number } | null {
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  useConnectionEvents((event) => {
    if (event.type !== 'progress' || event.job !== job) return;
    setProgress(event.done < event.total ? { done: event.done, total: event.total } : null);
  });
  return progress;
}
