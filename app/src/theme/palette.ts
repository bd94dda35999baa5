import type { TagStatus } from '@sensor-alert/contract';

/** `mark` is for dots and stripes; `text` is readable on `tint`, cards and the page. */
export interface Tone {
  mark: string;
  text: string;
  tint: string;
}

const lightStatus: Record<TagStatus, Tone> = {
  OPEN: { mark: '#DC2626', text: '#B91C1C', tint: '#FEE2E2' },
  CLOSED: { mark: '#10B981', text: '#047857', tint: '#D1FAE5' },
  LOW_BATTERY: { mark: '#F59E0B', text: '#92400E', tint: '#FEF3C7' },
  OFFLINE: { mark: '#8C8C8C', text: '#525252', tint: '#EDEDED' },
  UNKNOWN: { mark: '#5B84B1', text: '#35587F', tint: '#DFEAF6' },
};

const darkStatus: Record<TagStatus, Tone> = {
  OPEN: { ...lightStatus.OPEN, text: '#FCA5A5', tint: '#4C1D24' },
  CLOSED: { ...lightStatus.CLOSED, text: '#6EE7B7', tint: '#0B3F36' },
  LOW_BATTERY: { ...lightStatus.LOW_BATTERY, text: '#FCD34D', tint: '#453311' },
  OFFLINE: { ...lightStatus.OFFLINE, text: '#D4D4D4', tint: '#3D3D3D' },
  UNKNOWN: { ...lightStatus.UNKNOWN, text: '#A9C7E8', tint: '#243B57' },
};

const light = {
  isDark: false,
  page: '#F8FAFC',
  card: '#FFFFFF',
  line: '#E2E8F0',
  fieldLine: '#8492A6',
  scrim: 'rgba(15, 23, 42, 0.55)',
  hero: '#1E3A8A',
  heroRaised: '#34509F',
  onHeroMuted: '#D6E2FB',
  text: '#0F172A',
  muted: '#64748B',
  actionFill: '#2563EB',
  dangerFill: '#DC2626',
  offFill: '#334155',
  /** Text on any fill, and on the hero. */
  onFill: '#FFFFFF',
  action: { mark: '#2563EB', text: '#2563EB', tint: '#EFF6FF' },
  neutral: { mark: '#64748B', text: '#334155', tint: '#E9EEF5' },
  danger: lightStatus.OPEN,
  warning: lightStatus.LOW_BATTERY,
  status: lightStatus,
};
export type Palette = typeof light;

const dark: Palette = {
  ...light,
  isDark: true,
  page: '#0F172A',
  card: '#1E293B',
  line: '#334155',
  scrim: 'rgba(0, 0, 0, 0.65)',
  hero: '#172554',
  heroRaised: '#2A3C7A',
  text: '#F1F5F9',
  muted: '#A3B1C6',
  offFill: '#52627A',
  action: { mark: '#2563EB', text: '#93C5FD', tint: '#1C3260' },
  neutral: { mark: '#A3B1C6', text: '#DCE4EF', tint: '#2E3C52' },
  danger: darkStatus.OPEN,
  warning: darkStatus.LOW_BATTERY,
  status: darkStatus,
};

export const palettes = { light, dark };
