import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {PALETTES, type Palette} from './palettes';

export const PaletteContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[usePalette().colorScheme];
  };
}
