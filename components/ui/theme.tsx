import { clsx, type ClassValue } from 'clsx';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider as PaperTheme } from 'react-native-paper';
import { twMerge } from 'tailwind-merge';
import { create, type Style } from 'twrnc';
import { mix, readableOn, textOn } from '@/lib/domain/contrast';
import { LIGHT } from '@/lib/domain/palette';

const DARK: typeof LIGHT = {
  canvas: '#0C0E12',
  surface: '#14171C',
  sunken: '#20242C',
  line: '#282D36',
  edge: '#687181',
  ink: '#E9EBEF',
  muted: '#9CA5B3',
  critical: '#FF8278',
  high: '#FFA25C',
  medium: '#E6C34F',
  low: '#A6AEBB',
  info: '#85B1FF',
  ok: '#62CE8F',
  danger: '#FF85A6',
};

const DEFAULT_ACCENT = '#2563EB';
/** From this width on there is a side rail. */
const WIDE = 900;

export const FONTS = { regular: 'Plex', medium: 'Plex-Medium', semibold: 'Plex-SemiBold' } as const;

const type = (fontSize: number, lineHeight: number, fontFamily: string): TextStyle => ({
  fontSize,
  lineHeight,
  fontFamily,
  fontVariant: ['tabular-nums'],
});

export const TYPE = {
  display: { ...type(26, 32, FONTS.semibold), letterSpacing: -0.4 },
  title: { ...type(20, 26, FONTS.semibold), letterSpacing: -0.2 },
  heading: type(16, 22, FONTS.semibold),
  body: type(15, 21, FONTS.regular),
  strong: type(15, 21, FONTS.medium),
  small: type(13, 18, FONTS.regular),
  label: type(13, 18, FONTS.medium),
  caption: type(12, 16, FONTS.medium),
  // Below 16 points, Safari on a phone zooms in on a focused field.
  input: type(16, 22, FONTS.regular),
};

/** The colours with a meaning. Each has a `-soft` ground on which it can be read. */
export const TONES = ['critical', 'high', 'medium', 'low', 'info', 'ok', 'danger'] as const;
export type Tone = (typeof TONES)[number];
export type Colour =
  keyof typeof LIGHT | `${Tone | 'accent'}-soft` | 'accent' | 'on-accent' | 'link';

export type Theme = {
  dark: boolean;
  colors: Record<Colour, string>;
  /** Tailwind classes as a style, with every colour above: `tw('p-4 bg-surface', on && 'bg-sunken')`. */
  tw: (...classes: ClassValue[]) => Style;
};

export function buildTheme(dark: boolean, accent = DEFAULT_ACCENT): Theme {
  const base = dark ? DARK : LIGHT;
  const soften = (colour: string): string => mix(base.surface, colour, dark ? 0.16 : 0.1);
  const colors = {
    ...base,
    ...Object.fromEntries(TONES.map((tone) => [`${tone}-soft`, soften(base[tone])])),
    accent,
    'accent-soft': soften(accent),
    'on-accent': textOn(accent),
    link: readableOn(
      base.sunken,
      readableOn(soften(accent), dark ? mix(accent, base.ink, 0.4) : accent),
    ),
  } as Theme['colors'];
  const tailwind = create({ theme: { extend: { colors } } });
  return { dark, colors, tw: (...classes) => tailwind.style(twMerge(clsx(classes))) };
}

function paperTheme({ dark, colors }: Theme): typeof MD3LightTheme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: 2,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors['on-accent'],
      background: colors.canvas,
      surface: colors.surface,
      onSurface: colors.ink,
      surfaceVariant: colors.sunken,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.sunken,
      onSurfaceDisabled: colors.edge,
      outline: colors.line,
      error: colors.danger,
    },
  };
}

const ThemeContext = createContext(buildTheme(false));

export function ThemeProvider(props: { accent?: string; children: ReactNode }): ReactNode {
  const dark = useColorScheme() === 'dark';
  const theme = useMemo(() => buildTheme(dark, props.accent), [dark, props.accent]);
  const paper = useMemo(() => paperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperTheme theme={paper}>{props.children}</PaperTheme>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE;
}
