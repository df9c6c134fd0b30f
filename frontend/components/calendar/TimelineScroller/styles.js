import { StyleSheet } from 'react-native';
import { COLORS, SPACE } from '@/styles/theme';
import { HEADER_HEIGHT } from '../geometry';

export default StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    height: HEADER_HEIGHT,
    backgroundColor: COLORS.page,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.lineStrong,
  },
  body: { flexDirection: 'row' },
  names: { borderRightWidth: 1, borderRightColor: COLORS.line },
  labelClip: { flex: 1, flexDirection: 'row', marginRight: 6, overflow: 'hidden' },
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACE.xs, paddingLeft: SPACE.sm },

  // PhoneScroller only.
  datesClip: { flex: 1, overflow: 'hidden' },

  // BrowserScroller only.
  bothAxes: { overflowX: 'auto', overscrollBehavior: 'none', overflowAnchor: 'none', outlineOffset: -2 },
  stickyTop: { position: 'sticky', top: 0, zIndex: 2 },
  stickyLeft: { position: 'sticky', left: 0, zIndex: 1, backgroundColor: COLORS.page },
  // `hidden` would make the bar the label's scroll container.
  stickyClip: { overflow: 'clip' },
  // The negative margin lets the label slide past the end of its bar.
  stickyLabel: { position: 'sticky', maxWidth: '100%', marginRight: '-100%' },
  browserFooter: { alignSelf: 'flex-start', maxWidth: '100vw' },
});
