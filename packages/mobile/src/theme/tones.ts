// Pairs of a text colour and the tint that it is readable on.

export const tones = {
  quiet: { ink: 'quiet', tint: 'tile' },
  accent: { ink: 'accent', tint: 'accentTint' },
  good: { ink: 'good', tint: 'goodTint' },
  warning: { ink: 'warning', tint: 'warningTint' },
  danger: { ink: 'danger', tint: 'dangerTint' },
} as const;

export type Tone = keyof typeof tones;
