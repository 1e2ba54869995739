export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export interface ToneColors {
  /** Has at least 4.5:1 contrast with `tint`, `surface` and `background`. */
  text: string;
  tint: string;
  /** For dots, bars and rings; not for text. */
  graphic: string;
}

export interface ThemeColors {
  background: string;
  surface: string;
  track: string;
  border: string;
  inputBorder: string;
  text: string;
  mutedText: string;
  accent: string;
  onAccent: string;
  disabledSurface: string;
  backdrop: string;
  tones: Record<Tone, ToneColors>;
  /** CSS `box-shadow` values. */
  shadows: { card: string; floating: string; accent: string };
}

/** Colours that are the same in both themes: the logo and the gradient card. */
export const brandColors = {
  gradientStart: '#0F766E',
  gradientEnd: '#0B3F44',
  onGradient: '#FFFFFF',
  onGradientMuted: '#E6F8F7',
  onGradientTint: 'rgba(7, 19, 22, 0.28)',
} as const;

export const lightColors: ThemeColors = {
  background: '#F8F9FB',
  surface: '#FFFFFF',
  track: '#EEF2F5',
  border: '#E6ECF0',
  inputBorder: '#8494A7',
  text: '#0F172A',
  mutedText: '#58677D',
  accent: '#0F766E',
  onAccent: '#FFFFFF',
  disabledSurface: '#E2E8F0',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  tones: {
    accent: { text: '#0F766E', tint: '#E6F8F7', graphic: '#04B6B1' },
    success: { text: '#047857', tint: '#D1FAE5', graphic: '#10B981' },
    warning: { text: '#92400E', tint: '#FEF3C7', graphic: '#F59E0B' },
    danger: { text: '#B91C1C', tint: '#FEE2E2', graphic: '#EF4444' },
    info: { text: '#4338CA', tint: '#E0E7FF', graphic: '#6366F1' },
    neutral: { text: '#475569', tint: '#EEF2F5', graphic: '#94A3B8' },
  },
  shadows: {
    card: '0 2px 10px rgba(15, 23, 42, 0.04)',
    floating: '0 6px 24px rgba(15, 23, 42, 0.14)',
    accent: '0 6px 18px rgba(4, 182, 177, 0.35)',
  },
};

export const darkColors: ThemeColors = {
  background: '#071316',
  surface: '#0E1C20',
  track: '#192D32',
  border: '#1F3338',
  inputBorder: '#5B757C',
  text: '#E8F2F2',
  mutedText: '#94A8AE',
  accent: '#04B6B1',
  onAccent: '#071316',
  disabledSurface: '#1F3338',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  tones: {
    accent: { text: '#4FD8D2', tint: '#0B3336', graphic: '#04B6B1' },
    success: { text: '#6EE7B7', tint: '#0E382F', graphic: '#10B981' },
    warning: { text: '#FCD34D', tint: '#38331C', graphic: '#F59E0B' },
    danger: { text: '#FCA5A5', tint: '#372326', graphic: '#F87171' },
    info: { text: '#A5B4FC', tint: '#1D2946', graphic: '#818CF8' },
    neutral: { text: '#B6C6CA', tint: '#1F3338', graphic: '#5B757C' },
  },
  shadows: {
    card: '0 2px 10px rgba(0, 0, 0, 0.2)',
    floating: '0 0 0 1px #1F3338, 0 2px 24px rgba(0, 0, 0, 0.8)',
    accent: '0 6px 18px rgba(4, 182, 177, 0.3)',
  },
};
