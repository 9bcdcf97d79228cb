import { createContext, use, useEffect, useEffectEvent } from 'react';
import type { Api } from '@/core/api';
import type { Connection, ConnectionEvent } from '@/core/connection';

export const ConnectionContext = createContext<Connection | null>(null);

export function useConnection(): Connection {
  const connection = use(ConnectionContext);
  if (!connection) throw new Error('A screen was rendered outside ClientProvider.');
  return connection;
}

export const useApi = (): Api => useConnection().api;

export function useConnectionEvents(listener: (event: ConnectionEvent) => void): void {
  const connection = useConnection();
  const onEvent = useEffectEvent(listener);
  useEffect(() => connection.subscribe((event) => onEvent(event)), [connection]);
}
