import { StyleSheet } from 'react-native';
import { COLORS } from '@/styles/theme';

export default StyleSheet.create({
  stage: { flex: 1, backgroundColor: COLORS.page, outlineStyle: 'solid', outlineWidth: 0 },
  fill: { flex: 1 },
  strip: { flex: 1, pointerEvents: 'none' },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  bar: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  afterGap: { marginLeft: 'auto' },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: COLORS.onPhoto },
});
