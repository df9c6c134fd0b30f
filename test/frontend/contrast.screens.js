import { processColor } from 'react-native';
import { COLORS, SURFACES, TONES } from '@/styles/theme';

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

const ROW_BACKGROUNDS = {
  resting: [COLORS.card],
  hovered: [COLORS.card, COLORS.wash],
  selected: [SURFACES.selected.backgroundColor],
};

/** The alpha, red, green and blue channels of `color`, from 0 to 1. */
const parseChannels = (color) =>
  [24, 16, 8, 0].map((shift) => ((processColor(color) >>> shift) & 0xff) / 255);

function blendLayer(backdrop, color) {
  const [alpha, ...channels] = parseChannels(color);
  return channels.map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha));
}

/** WCAG's relative luminance of `layers`, listed from bottom to top. */
const getLuminance = (layers) =>
  layers
    .reduce(blendLayer, [0, 0, 0])
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((sum, channel, index) => sum + channel * LUMINANCE_WEIGHTS[index], 0);

describe.each(Object.entries(ROW_BACKGROUNDS))('on a %s row', (_state, layers) => {
  test.each(Object.entries(TONES))('%s text on its fill has a contrast of 4.5', (_tone, { ink, fill }) => {
    const contrastRatio = (getLuminance([ink]) + 0.05) / (getLuminance([...layers, fill]) + 0.05);
    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
