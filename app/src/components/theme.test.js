import { THEMES } from './theme';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

describe.each([
  ['sunlight', 7],
  ['night', 4.5],
])('%s', (name, least) => {
  const { colors, waterfall, dark } = THEMES[name];

  test.each(['text', 'muted', 'dim', 'accent', 'want', 'good', 'warn', 'bad', 'tx'])(
    `%s has a contrast of ${least}`,
    ink => {
      for (const ground of ['ground', 'panel', 'highlight'])
        expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(least);
    },
  );

  test('outlines of controls have a contrast of 3', () => {
    expect(contrast(colors.edge, colors.panel)).toBeGreaterThanOrEqual(3);
  });

  test('the waterfall moves steadily away from the ground in lightness', () => {
    const levels = waterfall.map(luminance);
    expect(levels).toEqual([...levels].sort((a, b) => (dark ? a - b : b - a)));
    expect(waterfall[0]).toBe(colors.ground);
  });
});
