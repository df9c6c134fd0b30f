import { Text } from '@/components/ui';

// The largest font scale that fits the grid's fixed lane heights.
const MAX_FONT_SCALE = 1.3;

export default function GridText(props) {
  return <Text lines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
