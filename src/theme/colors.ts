import palettes from './palettes.json';
import { useIsDarkTheme } from './ThemeProvider';

export type ColorName = keyof typeof palettes.light;

/** A color that has a `-subtle` background counterpart, or the neutral pair. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'suggestion' | 'neutral';

export function getToneColors(tone: Tone): { foreground: ColorName; background: ColorName } {
  return tone === 'neutral'
    ? { foreground: 'text-secondary', background: 'surface-muted' }
    : { foreground: tone, background: `${tone}-subtle` };
}

/** Returns the system theme's colors, for props that take no class name. */
export function useColors(): Record<ColorName, string> {
  return useIsDarkTheme() ? palettes.dark : palettes.light;
}
