import { TEAM_COLORS } from '@wayfellow/core/teams/lineup';
import { expect, test } from 'vitest';
import { getTint, palettes } from '../palettes';

/** The WCAG luminance of hex colours painted over each other, the first of them opaque. */
function getLuminance(layers: string[]) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = layers.reduce((below, color) => {
      const alpha = parseInt(color.slice(7) || 'FF', 16) / 255;
      const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
      return alpha * value + (1 - alpha) * below;
    }, 0);
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrast(color: string, backgroundLayers: string[]) {
  const ratio = (getLuminance([color]) + 0.05) / (getLuminance(backgroundLayers) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(Object.entries(palettes))('team colours have AA contrast in %s', (_name, palette) => {
  const { pageGradient, panel, raisedPanel, accent } = palette;
  for (const teamColor of TEAM_COLORS) {
    const color = palette[`${teamColor}Team`];
    const backgrounds = [
      [pageGradient[0], getTint(accent)],
      [pageGradient[0], panel, getTint(accent)],
      [raisedPanel, panel, getTint(color)],
      [palette.onAccent],
    ];

    for (const layers of backgrounds)
      expect
        .soft(getContrast(color, layers), `${teamColor} on ${layers}`)
        .toBeGreaterThanOrEqual(4.5);
  }
});
