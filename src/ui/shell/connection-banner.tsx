import { useState } from 'react';
import { useConnectionEvents } from '@/ui/client';
import { Banner } from '@/ui/design';

export function ConnectionBanner() {
  const [isConnected, setIsConnected] = useState(true);
  useConnectionEvents((event) => {
    if (event.type === 'connection') setIsConnected(event.connected);
  });
  if (isConnected) return null;
  return (
    <Banner
      tone="danger"
      title="Meeting Notes has stopped running"
      message="Leave this window open and start it again, from your apps or with “meeting-notes”. What you have typed is saved as soon as it is back."
    />
  );
}
