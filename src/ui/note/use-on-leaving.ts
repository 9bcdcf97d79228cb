import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

/** Runs when the screen closes, the window closes or the app goes to the background. */
export function useOnLeaving(work: () => void): void {
  const onLeaving = useEffectEvent(work);
  useEffect(() => {
    const leave = () => onLeaving();
    const background = AppState.addEventListener('change', (state) => {
      if (state !== 'active') leave();
    });
    const page = Platform.OS === 'web' ? window : null;
    page?.addEventListener('pagehide', leave);
    return () => {
      background.remove();
      page?.removeEventListener('pagehide', leave);
      leave();
    };
  }, []);
}
