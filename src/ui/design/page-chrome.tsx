import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColors } from './theme';

/** Dresses what lies around the screens in the theme. */
export function PageChrome() {
  const { desk } = useColors();
  useEffect(() => void setBackgroundColorAsync(desk), [desk]);
  return <StatusBar style="auto" />;
}
