// The app's tokens as CSS variables, such as `--accentFill` and `--space-m`.

import {
  gutter,
  radius,
  spacing,
  target,
  themes,
  typeScale,
  type Theme,
} from '@softpedal/shared';

function colors(theme: Theme): string[] {
  return Object.entries(theme.colors).map(
    ([name, color]) => `--${name}: ${color};`
  );
}

function lengths(prefix: string, sizes: Record<string, number>): string[] {
  return Object.entries(sizes).map(
    ([name, size]) => `--${prefix}-${name}: ${size}px;`
  );
}

// In rem, so that text follows the size that the reader has chosen.
const textSizes = Object.entries(typeScale).map(
  ([name, { fontSize, lineHeight }]) =>
    `--type-${name}: ${fontSize / 16}rem/${lineHeight / 16}rem system-ui, sans-serif;`
);

const light = [
  ...colors(themes.light),
  ...lengths('space', { ...spacing, gutter }),
  ...lengths('radius', radius),
  ...lengths('target', target),
  ...textSizes,
];

export const TOKEN_VARIABLES = `:root { ${light.join(' ')} }
@media (prefers-color-scheme: dark) { :root { ${colors(themes.dark).join(' ')} } }
`;
