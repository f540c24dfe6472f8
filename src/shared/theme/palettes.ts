import {getElement} from '@tramo/domain';

export type Tone =
  'neutral' | 'brand' | 'success' | 'warning' | 'danger' | 'violet' | 'orange';

/** A tone's key is its text and solid fill color; `soft` holds the fill behind text of that tone. */
export interface Palette extends Record<Tone, string> {
  colorScheme: 'light' | 'dark';
  page: string;
  card: string;
  inset: string;
  border: string;
  /** An empty field shows only by its border, which needs a contrast of 3:1. */
  fieldBorder: string;
  text: string;
  muted: string;
  header: string;
  onHeader: string;
  onSolid: string;
  backdrop: string;
  accent: string;
  /** A signature goes into PDFs, so it is dark ink on white in both themes. */
  ink: string;
  paper: string;
  soft: Record<Tone, string>;
  /** Distinguish the routes on one map. */
  series: string[];
}

export type ColorName = Exclude<
  keyof Palette,
  'colorScheme' | 'soft' | 'series'
>;

const FIXED_COLORS = {
  onHeader: '#FFFFFF',
  backdrop: '#0A0F16',
  accent: '#FFB627',
  ink: '#1C2A36',
  paper: '#FFFFFF',
};

export const PALETTES: Record<Palette['colorScheme'], Palette> = {
  light: {
    ...FIXED_COLORS,
    colorScheme: 'light',
    page: '#F3F6FA',
    card: '#FFFFFF',
    inset: '#E8EDF4',
    border: '#D9E1EB',
    fieldBorder: '#828F9E',
    text: '#1C2A36',
    muted: '#566470',
    header: '#17488F',
    onSolid: '#FFFFFF',
    neutral: '#566470',
    brand: '#17488F',
    success: '#14692F',
    warning: '#7A4A00',
    danger: '#B3172B',
    violet: '#6135B0',
    orange: '#A53E00',
    series: [
      '#17488F',
      '#A53E00',
      '#6135B0',
      '#0B7285',
      '#B02A7A',
      '#5C7A00',
      '#B8860B',
      '#2B8AE0',
      '#14692F',
      '#7A4A00',
    ],
    soft: {
      neutral: '#E8EDF4',
      brand: '#E4ECF9',
      success: '#E2F4E7',
      warning: '#FFF2D6',
      danger: '#FDE9EB',
      violet: '#EFE8FB',
      orange: '#FFE9DB',
    },
  },
  dark: {
    ...FIXED_COLORS,
    colorScheme: 'dark',
    page: '#0A0F16',
    card: '#17202B',
    inset: '#101822',
    border: '#2B3948',
    fieldBorder: '#5E7085',
    text: '#F1F4F8',
    muted: '#9AA8B5',
    header: '#14305C',
    onSolid: '#0A1220',
    neutral: '#9AA8B5',
    brand: '#8DB7F7',
    success: '#74D991',
    warning: '#FFD27A',
    danger: '#FF9AA5',
    violet: '#C4A8FA',
    orange: '#FFB182',
    series: [
      '#8DB7F7',
      '#FFB182',
      '#C4A8FA',
      '#5FD4E4',
      '#F78FCB',
      '#BBDB5A',
      '#FFE066',
      '#4C8DFF',
      '#74D991',
      '#C9A27A',
    ],
    soft: {
      neutral: '#101822',
      brand: '#172C4B',
      success: '#12291B',
      warning: '#2D2210',
      danger: '#35151B',
      violet: '#261C3D',
      orange: '#35200F',
    },
  },
};

export function getSeriesColor({series}: Palette, index: number): string {
  return getElement(series, index % series.length);
}
