import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { darkColors, lightColors, WIDE, type Colors } from './tokens';

// One listener for all: on the web, useColorScheme adds one for each piece of text, and misses a
// change that comes while a screen mounts.
export const useIsDark: () => boolean = create<boolean>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set(colorScheme === 'dark'));
  return Appearance.getColorScheme() === 'dark';
});

export const useColors = (): Colors => (useIsDark() ? darkColors : lightColors);

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE;

type Styles = Parameters<typeof StyleSheet.create>[0];

/** Builds a sheet for each theme once, and returns the hook that picks between them. */
export function makeStyles<const T extends Styles>(build: (colors: Colors) => T): () => T {
  const light = StyleSheet.create(build(lightColors)) as T;
  const dark = StyleSheet.create(build(darkColors)) as T;
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
