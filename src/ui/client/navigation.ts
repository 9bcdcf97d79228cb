import { router, usePathname } from 'expo-router';
import { useIsWide } from '@/ui/design';

/** The meeting whose entry is open. */
export function useOpenMeetingId(): string | null {
  const id = /^\/meeting\/([^/]+)$/.exec(usePathname())?.[1];
  return id ? decodeURIComponent(id) : null;
}

/** Opens an entry from a list. Beside the list it replaces the open one, so that none pile up. */
export function useOpenMeeting(): (id: string, options?: { focus?: 'note' }) => void {
  const isWide = useIsWide();
  const openId = useOpenMeetingId();
  return (id, options) => {
    if (id === openId) return;
    const href = { pathname: '/meeting/[id]', params: { id, ...options } };
    if (isWide && openId) router.replace(href);
    else router.push(href);
  };
}
