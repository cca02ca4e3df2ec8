import palette from './palette.json';

export type ColorScheme = keyof typeof palette;
export type Palette = typeof palette.light;
export const PALETTES: Record<ColorScheme, Palette> = palette;

/** The palette tokens that text and icons use. */
export type Tone = StatusTone | 'muted' | 'on-primary';

/** The tones that also have a tinted background. */
export type StatusTone = 'foreground' | 'accent' | 'danger' | 'success' | 'warning';

// Tailwind finds class names by scanning the source, so each one is written out in full.
export const TEXT_CLASSES: Record<Tone, string> = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  'on-primary': 'text-on-primary',
  accent: 'text-accent',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
};

export const TINT_CLASSES: Record<StatusTone, string> = {
  foreground: 'bg-foreground/10',
  accent: 'bg-accent/10',
  danger: 'bg-danger/10',
  success: 'bg-success/10',
  warning: 'bg-warning-tint/15',
};
