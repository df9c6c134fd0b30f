import { StyleSheet } from 'react-native';
import { SPACE, TONES } from '@/styles/theme';

export const AVATAR_SIZE = 30;

export default StyleSheet.create({
  pills: { marginTop: SPACE.xs },
  assignee: { width: 64, minHeight: 44, alignItems: 'center', gap: SPACE.xxs, paddingVertical: 10 },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: TONES.amber.ink,
    backgroundColor: TONES.amber.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
