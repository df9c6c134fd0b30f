import { Platform } from 'react-native';
import BrowserPicker from './BrowserPicker';
import PhonePicker from './PhonePicker';

/** The platform's own picker for a `mode` of date or time, under DateField and TimeField. */
export default function WhenField(props) {
  return Platform.OS === 'web' ? <BrowserPicker {...props} /> : <PhonePicker {...props} />;
}
