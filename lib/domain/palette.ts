import type { Severity, Tier } from './vocabulary';

/** The colours of the app in light mode, and of the printed report. */
export const LIGHT = {
  canvas: '#F6F7F9',
  surface: '#FFFFFF',
  sunken: '#EDEFF3',
  line: '#E1E4EA',
  edge: '#8A92A0',
  ink: '#14171C',
  muted: '#565E6C',
  critical: '#BF1D14',
  high: '#A84400',
  medium: '#7D5C00',
  low: '#565E6C',
  info: '#1D56C4',
  ok: '#136C3A',
  danger: '#B8134A',
};

export const TIER_TONES: Record<Tier, Severity> = {
  P0: 'critical',
  P1: 'high',
  P2: 'medium',
  P3: 'low',
};

export function scoreTone(score: number): Severity {
  if (score >= 70) return 'critical';
  if (score >= 50) return 'high';
  return score >= 30 ? 'medium' : 'low';
}
