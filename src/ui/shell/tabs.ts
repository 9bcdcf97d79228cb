import { router, usePathname } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';

export const TABS = [
  { path: '/', label: 'Meetings', icon: NotepadText },
  { path: '/todos', label: 'To-dos', icon: ListChecks },
  { path: '/settings', label: 'Settings', icon: Settings },
] as const;

export type TabPath = (typeof TABS)[number]['path'];

export function openTab(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

function tabOf(pathname: string, cameFrom: TabPath): TabPath {
  if (pathname === '/' || pathname === '/todos') return pathname;
  if (/^\/(settings|recently-deleted)/.test(pathname)) return '/settings';
  const needsList = /^\/(meeting\/|add-meeting)/.test(pathname);
  return needsList && cameFrom === '/settings' ? '/' : cameFrom;
}

/** The tab that the open screen was reached from. */
export function useCurrentTab(): TabPath {
  const [last, setLast] = useState<TabPath>('/');
  const tab = tabOf(usePathname(), last);
  if (tab !== last) setLast(tab);
  return tab;
}
