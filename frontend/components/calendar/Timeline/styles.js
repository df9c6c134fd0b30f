import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADII, SHADOWS, SPACE, TONES } from '@/styles/theme';
import { DOT_TARGET_HEIGHT } from '../geometry';

const FULL_HEIGHT = { position: 'absolute', top: 0, bottom: 0 };
const CENTRED = { alignItems: 'center', justifyContent: 'center' };

export default StyleSheet.create({
  timeline: { flex: 1 },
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
  // The padding moves the dots towards the stay that they belong to.
  dots: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    height: DOT_TARGET_HEIGHT,
    paddingBottom: SPACE.xs,
    borderRadius: RADII.tile,
  },
  floatingNotice: {
    position: 'absolute',
    alignSelf: 'center',
    width: '90%',
    maxWidth: LAYOUT.narrow,
    marginBottom: SPACE.md,
    borderRadius: RADII.control,
    backgroundColor: COLORS.page,
    boxShadow: SHADOWS.floating,
  },
  clash: { ...FULL_HEIGHT, backgroundColor: TONES.red.rim },
});
