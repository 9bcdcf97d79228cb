import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, lightColors, WIDE, type Colors } from './tokens';

export const useIsDark = (): boolean => useColorScheme() === 'dark';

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
