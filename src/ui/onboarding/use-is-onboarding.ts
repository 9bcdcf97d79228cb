import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useSettings } from '@/ui/client';

function useIsAtReminderLink(): boolean {
  const { section } = useGlobalSearchParams();
  return /^\/(meeting\/|todos)/.test(usePathname()) || !!section;
}

/**
 * Whether onboarding stands in for Home; undefined until that is known. It is no route to be
 * redirected to, so it can never replace the screen that a reminder opened.
 */
export function useIsOnboarding(): boolean | undefined {
  const [settings] = useSettings();
  const isAtLink = useIsAtReminderLink();
  const isOnHome = usePathname() === '/';
  return settings && !settings.onboarded && isOnHome && !isAtLink;
}

/** Someone who follows a reminder is already set up, as from the command line. */
export function useLinkEndsOnboarding(): void {
  const [settings, change] = useSettings();
  const isAtLink = useIsAtReminderLink();
  const isNew = settings?.onboarded === false;
  const finish = useEffectEvent(() => isNew && change({ onboarded: true }));
  const isLoaded = !!settings;
  useEffect(() => {
    if (isAtLink && isLoaded) finish();
  }, [isAtLink, isLoaded]);
}
