import type { TeamColor } from '@wayfellow/core/teams/lineup';

export type Gradient = readonly [start: string, end: string];

/** Colours that text and icons may take. Each has AA contrast on `page` and `panel`. */
export type Tone =
  | 'textPrimary'
  | 'textMuted'
  | 'textFaint'
  | 'accent'
  | 'done'
  | 'distance'
  | 'private'
  | 'danger'
  | `${TeamColor}Team`;

export interface Palette extends Record<Tone, string> {
  isDark: boolean;
  page: string;
  pageGradient: Gradient;
  panel: string;
  /** Opaque in every palette, for sheets and toasts. */
  raisedPanel: string;
  blurOverlay: string;
  border: string;
  /** Fields, tracks and other recessed areas. */
  fill: string;
  scrim: string;
  accentGradient: Gradient;
  privateGradient: Gradient;
  doneGradient: Gradient;
  /** Text and icons on any gradient, or on any solid tone. */
  onAccent: string;
  /** Tracks and dividers on a gradient. */
  onAccentFill: string;
  panelShadow: string;
}

const light: Palette = {
  isDark: false,
  page: '#FAFAF9',
  pageGradient: ['#F6EEE6', '#FAFAF9'],
  panel: '#FFFFFF',
  raisedPanel: '#FFFFFF',
  blurOverlay: '#FFFFFFB8',
  border: '#2925241A',
  fill: '#2925240D',
  scrim: '#1C191773',
  textPrimary: '#292524',
  textMuted: '#57534E',
  textFaint: '#6F6863',
  accent: '#B93D0B',
  accentGradient: ['#C2410C', '#B45309'],
  privateGradient: ['#6454A4', '#7A5BA6'],
  doneGradient: ['#1F7A45', '#1B7562'],
  onAccent: '#FFFFFF',
  onAccentFill: '#FFFFFF38',
  done: '#1F7A45',
  distance: '#1B7562',
  private: '#6454A4',
  danger: '#B3372C',
  blueTeam: '#1D5BB5',
  redTeam: '#B42318',
  greenTeam: '#2F6B1A',
  goldTeam: '#7F5A00',
  pinkTeam: '#A82380',
  slateTeam: '#475569',
  panelShadow: '0 6px 20px #2925240F',
};

const dark: Palette = {
  isDark: true,
  page: '#120F0D',
  pageGradient: ['#1C1917', '#120F0D'],
  panel: '#211D1A',
  raisedPanel: '#27221F',
  blurOverlay: '#211D1AB8',
  border: '#FFFFFF1F',
  fill: '#FFFFFF0F',
  scrim: '#000000A6',
  textPrimary: '#F5F1EC',
  textMuted: '#CFC7BE',
  textFaint: '#A39990',
  accent: '#FB923C',
  accentGradient: ['#FB923C', '#FBBF24'],
  privateGradient: ['#AE9FE0', '#D0B8EE'],
  doneGradient: ['#77D69A', '#66C9B2'],
  onAccent: '#1C1917',
  onAccentFill: '#1C191726',
  done: '#77D69A',
  distance: '#66C9B2',
  private: '#AE9FE0',
  danger: '#EC8B82',
  blueTeam: '#93C5FD',
  redTeam: '#FFA99C',
  greenTeam: '#9BDB7C',
  goldTeam: '#F7D154',
  pinkTeam: '#F7A8E0',
  slateTeam: '#C3CEDD',
  panelShadow: '0 6px 20px #00000040',
};

const frosted: Palette = {
  ...dark,
  page: '#1A130F',
  pageGradient: ['#3A2616', '#1A130F'],
  panel: '#FFFFFF14',
  raisedPanel: '#33281F',
  blurOverlay: '#33281FB8',
  border: '#FFFFFF2E',
  textFaint: '#C2B8AE',
};

export const palettes = { light, dark, frosted };

/** The same in every palette. */
export const fixedColors = { white: '#FFFFFF', black: '#000000', charcoal: '#1C1917' };

/** Gold, silver and bronze. Charcoal has AA contrast on each. */
export const medalColors = ['#F7C948', '#D0D3D9', '#E3A56F'];

/** White initials have AA contrast on each. */
export const avatarColors = [
  '#B4480F',
  '#1B7562',
  '#3B6AA8',
  '#A33F6B',
  '#5E7020',
  '#8A5A14',
  '#27708A',
  '#85499C',
];

/** A faint fill of a six-digit hex colour, on which that colour keeps AA contrast. */
export function getTint(color: string): string {
  return `${color}17`;
}

/** From transparent to a six-digit hex colour. */
export function getFade(color: string): Gradient {
  return [`${color}00`, color];
}

export function getGlow(color: string): string {
  return `0 10px 26px ${color}47`;
}
