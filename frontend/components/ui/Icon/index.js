import Ionicons from '@expo/vector-icons/Ionicons';
import { inkOf } from '@/styles/theme';

/** An Ionicon. Screen readers skip it unless it has a `label`. */
export default function Icon({ name, size = 20, tone = 'text', label, style }) {
  const access = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return <Ionicons name={name} size={size} color={inkOf(tone)} style={style} {...access} />;
}
