import type { ColorName } from './colors';

export type Tone = 'accent' | 'neutral' | 'info' | 'success' | 'warning' | 'error';

interface ToneColors {
  foreground: ColorName;
  background: ColorName;
}

const COLORS_BY_TONE: Record<Tone, ToneColors> = {
  accent: { foreground: 'accentText', background: 'accentTint' },
  neutral: { foreground: 'textSecondary', background: 'inset' },
  info: { foreground: 'info', background: 'infoTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
};

export function getToneColors(tone: Tone): ToneColors {
  return COLORS_BY_TONE[tone];
}
