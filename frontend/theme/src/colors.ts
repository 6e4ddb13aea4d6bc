export type ColorScheme = 'light' | 'dark';
export type Tone = 'warning' | 'info' | 'active' | 'success' | 'error' | 'neutral';

export interface ToneColors {
  fill: string;
  text: string;
  border: string;
}

export interface Palette {
  primary: string;
  primaryPressed: string;
  primaryTint: string;
  onPrimary: string;
  page: string;
  card: string;
  input: string;
  border: string;
  text: string;
  secondaryText: string;
  danger: string;
  tones: Record<Tone, ToneColors>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    primary: '#2563EB',
    primaryPressed: '#1E40AF',
    primaryTint: '#DBEAFE',
    onPrimary: '#FFFFFF',
    page: '#F8FAFC',
    card: '#FFFFFF',
    input: '#F1F5F9',
    border: '#E2E8F0',
    text: '#1E293B',
    // One step darker than slate 500, to keep a contrast of 4.5 on `input` and `primaryTint`.
    secondaryText: '#586779',
    danger: '#B91C1C',
    tones: {
      warning: { fill: '#FEF3C7', text: '#92400E', border: '#F59E0B' },
      info: { fill: '#DBEAFE', text: '#1E40AF', border: '#3B82F6' },
      active: { fill: '#E0E7FF', text: '#3730A3', border: '#6366F1' },
      success: { fill: '#D1FAE5', text: '#065F46', border: '#10B981' },
      error: { fill: '#FEE2E2', text: '#991B1B', border: '#EF4444' },
      neutral: { fill: '#F1F5F9', text: '#475569', border: '#CBD5E1' },
    },
  },
  dark: {
    primary: '#60A5FA',
    primaryPressed: '#93C5FD',
    primaryTint: '#1E3A5F',
    onPrimary: '#0B1220',
    page: '#0B1220',
    card: '#162033',
    input: '#1E293B',
    border: '#334155',
    text: '#F1F5F9',
    secondaryText: '#A3B1C6',
    danger: '#FCA5A5',
    tones: {
      warning: { fill: '#422006', text: '#FDE68A', border: '#F59E0B' },
      info: { fill: '#172554', text: '#BFDBFE', border: '#3B82F6' },
      active: { fill: '#1E1B4B', text: '#C7D2FE', border: '#6366F1' },
      success: { fill: '#022C22', text: '#A7F3D0', border: '#10B981' },
      error: { fill: '#450A0A', text: '#FECACA', border: '#EF4444' },
      neutral: { fill: '#1E293B', text: '#CBD5E1', border: '#475569' },
    },
  },
};
