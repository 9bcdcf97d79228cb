import { useEffect, useState } from 'react';
import { connect } from '@/connect';
import type { Connection } from '@/core/connection';
import { collectLinks } from './links';

export function useStart() {
  const [attempts, setAttempts] = useState(0);
  const [outcome, setOutcome] = useState<{ connection?: Connection; error?: unknown }>({});

  useEffect(() => {
    let isCurrent = true;
    let stopCollecting: (() => void) | undefined;
    connect().then(
      (connection) => {
        if (!isCurrent) return;
        // Before any screen subscribes: the tap that launched the app goes to the first listener.
        stopCollecting = collectLinks(connection);
        setOutcome({ connection });
      },
      (error) => setOutcome({ error }),
    );
    return () => {
      isCurrent = false;
      stopCollecting?.();
    };
  }, [attempts]);

  return { ...outcome, retry: () => setAttempts(attempts + 1) };
}
