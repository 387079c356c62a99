import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Language } from '@/domain/device-settings';

import {
  type ColorPair,
  COLORS,
  type Colors,
  type ColorScheme,
  createTones,
  type Tone,
} from './tokens/colors';
import { CONTROL_LABELS, type ControlLabels } from './tokens/control-labels';
import { type Kind, KIND_COLORS } from './tokens/kinds';
import { RADII, SIZES, SPACING } from './tokens/metrics';

export interface Theme {
  scheme: ColorScheme;
  language: Language;
  colors: Colors;
  tones: Record<Tone, ColorPair>;
  kindColors: Record<Kind, ColorPair>;
  spacing: typeof SPACING;
  radii: typeof RADII;
  sizes: typeof SIZES;
  controlLabels: ControlLabels;
}

function createTheme(scheme: ColorScheme, language: Language): Theme {
  return {
    scheme,
    language,
    colors: COLORS[scheme],
    tones: createTones(COLORS[scheme]),
    kindColors: KIND_COLORS[scheme],
    spacing: SPACING,
    radii: RADII,
    sizes: SIZES,
    controlLabels: CONTROL_LABELS[language],
  };
}

const ThemeContext = createContext(createTheme('light', 'en'));

interface ThemeProviderProps {
  scheme: ColorScheme;
  language: Language;
  children: ReactNode;
}

export function ThemeProvider({ scheme, language, children }: ThemeProviderProps): ReactElement {
  const theme = useMemo(() => createTheme(scheme, language), [scheme, language]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook whose style sheet is built once per theme and shared by all its callers. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
