import type { MarkupColor } from '../types/entities';

export type StatusTone = 'danger' | 'warning' | 'neutral' | 'success';

export interface AppColors {
  page: string;
  card: string;
  inset: string;
  /** A surface that sits above `inset`, such as the selected segment. */
  raised: string;
  text: string;
  secondaryText: string;
  divider: string;
  /** The edge of chips and menus: between `divider` and `outline`. */
  controlBorder: string;
  outline: string;
  errorOutline: string;
  accent: string;
  onAccent: string;
  accentTint: string;
  mark: string;
  status: Record<StatusTone, { text: string; background: string }>;
}

export type ColorName = Exclude<keyof AppColors, 'status'>;

export const LIGHT_COLORS: AppColors = {
  page: '#F6F6F7',
  card: '#FFFFFF',
  inset: '#EEEFF1',
  raised: '#FFFFFF',
  text: '#1C1D20',
  secondaryText: '#5F636B',
  divider: '#E3E4E8',
  controlBorder: '#C9CCD2',
  outline: '#8B8F98',
  errorOutline: '#991B1B',
  accent: '#D42F0E',
  onAccent: '#FFFFFF',
  accentTint: '#FDEEE8',
  mark: '#D42F0E',
  status: {
    danger: { text: '#991B1B', background: '#FEE2E2' },
    warning: { text: '#7C4A03', background: '#FEF0C3' },
    neutral: { text: '#374151', background: '#DDE0E5' },
    success: { text: '#065F46', background: '#D9F5E6' },
  },
};

export const DARK_COLORS: AppColors = {
  page: '#18181B',
  card: '#222425',
  inset: '#2E3033',
  raised: '#18181B',
  text: '#F2F2F2',
  secondaryText: '#A9ADB5',
  divider: '#34373A',
  controlBorder: '#5C6168',
  outline: '#7C8188',
  errorOutline: '#F87171',
  accent: '#FF7A59',
  onAccent: '#1C1D20',
  accentTint: '#3A2620',
  mark: '#FF7A59',
  status: {
    danger: { text: '#FECACA', background: '#4C1D1D' },
    warning: { text: '#FDE68A', background: '#45330A' },
    neutral: { text: '#E5E7EB', background: '#3F4348' },
    success: { text: '#A7F3D0', background: '#0F3D2E' },
  },
};

const BANNER_FOREGROUND = {
  text: '#FFFFFF',
  secondaryText: '#C3CAD5',
  outline: '#8793A5',
  mark: '#FF6A3D',
};

export const LIGHT_BANNER_COLORS: AppColors = {
  ...LIGHT_COLORS,
  ...BANNER_FOREGROUND,
  page: '#1C2430',
  card: '#1C2430',
  divider: '#1C2430',
};
export const DARK_BANNER_COLORS: AppColors = {
  ...DARK_COLORS,
  ...BANNER_FOREGROUND,
  page: '#232D3B',
  card: '#232D3B',
  divider: '#232D3B',
};

/** The photo viewer and the mark-up editor are black in both appearances. */
export const VIEWER_COLORS: AppColors = {
  ...DARK_COLORS,
  page: '#000000',
  card: '#000000',
  divider: '#000000',
};

export const ILLUSTRATION_COLORS = { davit: '#48566B', fall: '#94A3B8', sea: '#2B394D' };

/** The background of text that lies on a photo. */
export const PHOTO_OVERLAY_COLOR = 'rgba(0, 0, 0, 0.72)';

/** Colours that stand out on an orange hull. */
export const MARKUP_PALETTE: Record<MarkupColor, string> = {
  YELLOW: '#FFE600',
  WHITE: '#FFFFFF',
  CYAN: '#22E3FF',
  GREEN: '#4DFF6A',
};
export const MARKUP_OUTLINE_COLOR = '#1C1D20';

/** Android's touch feedback. A mid grey shows on light and on dark surfaces. */
export const RIPPLE_COLOR = 'rgba(128, 128, 128, 0.3)';

export const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.55)';
