import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Connection } from '@/core/connection';
import { MINUTE } from '@/core/time';
import { resetFormatters } from '@/ui/design';
import { ConnectionContext } from './context';
import { advanceClock } from './now';
import { createRefresher } from './refresh';

// The core is on this device: being offline means nothing, and asking again changes nothing.
const createClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: MINUTE },
    },
  });

/** Keeps the queries current as data changes, as time passes, and on each return to the app. */
function keepFresh(client: QueryClient, connection: Connection) {
  const refresh = createRefresher(client);
  const refreshAll = () => {
    resetFormatters();
    advanceClock();
    refresh();
  };

  const unsubscribe = connection.subscribe((event) => {
    if (event.type === 'changed') refresh(event.topics);
    if (event.type === 'connection' && event.connected) refreshAll();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') refreshAll();
  });

  // Meetings start and end, and days turn, on the minute.
  let timer: ReturnType<typeof setTimeout>;
  const awaitMinute = () => {
    timer = setTimeout(
      () => {
        if (AppState.currentState !== 'background') refreshAll();
        awaitMinute();
      },
      MINUTE - (Date.now() % MINUTE) + 50,
    );
  };
  advanceClock();
  awaitMinute();

  return () => {
    unsubscribe();
    foreground.remove();
    clearTimeout(timer);
    client.clear();
  };
}

interface ClientProviderProps {
  connection: Connection;
  children: ReactNode;
}

export function ClientProvider({ connection, children }: ClientProviderProps) {
  const [client] = useState(createClient);
  useEffect(() => keepFresh(client, connection), [client, connection]);
  return (
    <ConnectionContext value={connection}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ConnectionContext>
  );
}
