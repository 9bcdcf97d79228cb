import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import type { Connection } from '@/core/connection';
import { useIsCovered } from '@/ui/lock';
import { openTab, TABS } from './tabs';

const useLink = create<{ path: string | null }>(() => ({ path: null }));

/** Holds the path of an opened notification until the screens can follow it. */
export const collectLinks = (connection: Connection) =>
  connection.subscribe((event) => {
    if (event.type === 'navigate') useLink.setState({ path: event.path });
  });

export function useFollowLinks(): void {
  const { path } = useLink();
  const isCovered = useIsCovered();
  const here = usePathname();

  const follow = useEffectEvent((link: string) => {
    const [pathname] = link.split('?');
    if (TABS.some((tab) => tab.path === pathname)) openTab(link);
    // A fresh entry takes the cursor even when that meeting was already open.
    else if (here.startsWith('/meeting/')) router.replace(link);
    else router.push(link);
  });

  useEffect(() => {
    if (path === null || isCovered) return;
    useLink.setState({ path: null });
    follow(path);
  }, [path, isCovered]);
}
