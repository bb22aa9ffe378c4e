import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from '../constants/palettes.js';

export const PaletteContext = createContext(PALETTES.dark);

export const usePalette = () => use(PaletteContext);

/** Makes a hook that gives a file's styles for the current palette. Each is built once. */
export function themed(makeStyles) {
  const sheets = new Map();
  return function useStyles() {
    const palette = usePalette();
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(makeStyles(palette)));
    return sheets.get(palette);
  };
}
