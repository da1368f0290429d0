// Every token of the app: those that it shares with the web pages, and its own.

export {
  fonts,
  gutter,
  radius,
  spacing,
  target,
  themes,
  typeScale,
  type ColorName,
  type Colors,
  type Theme,
} from '@softpedal/shared';

export const avatarFills = [
  '#5B4BC4',
  '#0B7A75',
  '#B4460F',
  '#A3286B',
  '#2F6B1F',
  '#1F5FA8',
] as const;

export const floatingShadow = {
  boxShadow: '0 2px 8px rgba(0, 0, 0, 0.16)',
} as const;

export const raisedShadow = {
  boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
} as const;
