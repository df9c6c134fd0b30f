import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADII, SPACE, TONES } from '@/styles/theme';

const FULL_HEIGHT = { position: 'absolute', top: 0, bottom: 0 };
const CENTRED = { alignItems: 'center', justifyContent: 'center' };

export default StyleSheet.create({
  monthButton: { flex: 1, justifyContent: 'center', paddingLeft: LAYOUT.gutter },
  dayHeading: { ...FULL_HEIGHT, ...CENTRED },
  todayHeading: {
    backgroundColor: TONES.emerald.fill,
    borderTopLeftRadius: RADII.tile,
    borderTopRightRadius: RADII.tile,
  },
  dayColumn: { ...FULL_HEIGHT, borderRightWidth: 1, borderRightColor: COLORS.line },
  weekend: { backgroundColor: COLORS.inset },
  today: { backgroundColor: TONES.emerald.fill },
  row: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1, borderBottomColor: COLORS.line },
  // Presses between the bars reach the free days underneath.
  barsRow: { pointerEvents: 'box-none' },
  apartmentName: {
    justifyContent: 'center',
    gap: SPACE.xxs,
    paddingLeft: LAYOUT.gutter,
    paddingRight: SPACE.xs,
  },
  freeDay: { position: 'absolute', ...CENTRED },
  clash: { ...FULL_HEIGHT, backgroundColor: TONES.red.rim },
});
