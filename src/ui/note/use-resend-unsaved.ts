import { useEffect } from 'react';
import { useApi, useConnectionEvents } from '@/ui/client';
import { resendUnsaved } from './autosave';

export function useResendUnsaved(): void {
  const api = useApi();
  useEffect(() => void resendUnsaved(api), [api]);
  useConnectionEvents((event) => {
    if (event.type === 'connection' && event.connected) void resendUnsaved(api);
  });
}
