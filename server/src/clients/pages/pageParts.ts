// What the templates in templates/parts take.

/** Outlines on a 24 by 24 grid. */
export const ICON_PATHS = {
  alert: 'M12 3a9 9 0 1 0 .01 0zM12 7.5v5.5M12 16.5v.01',
  box: 'M12 3l8 4.5v9L12 21l-8-4.5v-9zM4 7.5l8 4.5 8-4.5M12 12v9',
  cash: 'M2 6h20v12H2zM12 9.5a2.5 2.5 0 1 0 .01 0zM6 12v.01M18 12v.01',
  check: 'M12 3a9 9 0 1 0 .01 0zM8 12l3 3 5-6',
  clock: 'M12 3a9 9 0 1 0 .01 0zM12 7v5l3 2',
  download: 'M12 4v11M7 10l5 5 5-5M5 20h14',
  phone: 'M4 4h5l1 5-2 2q2 3 5 5l2-2 5 1v5Q5 19 4 4z',
  return: 'M9 4L4 9l5 5M4 9h11a5 5 0 0 1 0 10h-4',
  truck:
    'M4 17H2V5h12v12H9M14 9h4l4 4v4h-2M6.5 15a2.5 2.5 0 1 0 .01 0zM17.5 15a2.5 2.5 0 1 0 .01 0z',
};

export type Tone =
  'neutral' | 'brand' | 'success' | 'warning' | 'danger' | 'violet';

export interface Appearance {
  tone: Tone;
  icon: keyof typeof ICON_PATHS;
}

export interface Link {
  label: string;
  href: string;
}

export interface Banner extends Appearance {
  title: string;
  message?: string;
}

export interface Figure {
  value: string;
  label: string;
  tone: Tone;
  href?: string;
  isCurrent?: boolean;
}

export interface Row {
  title: string;
  details: string[];
  href?: string;
  badge?: {label: string; tone: Tone};
  downloads?: Link[];
}

/** A list without rows shows `emptyText`, or else nothing. */
export interface List {
  title?: string;
  rows: Row[];
  emptyText?: string;
}

/** A fact without a value is left out. */
export type Fact = [label: string, value: string | null];
