import { Linking, Platform } from 'react-native';
import { defineText } from '@/locales';

function linkTo({ address, latitude, longitude }) {
  const place = address ? encodeURIComponent(address.replace(/\s*\n\s*/g, ', ')) : `${latitude},${longitude}`;
  if (Platform.OS === 'android') return `geo:0,0?q=${place}`;
  return address ? `maps:?q=${place}` : `maps:?ll=${place}&q=${place}`;
}

/** Shows `{ address }` or `{ latitude, longitude }` in the phone's maps, or rejects. A browser has none. */
export const openMaps =
  Platform.OS === 'web'
    ? undefined
    : (place) =>
        Linking.openURL(linkTo(place)).catch((cause) => {
          throw new Error(defineText('This device has no maps app.'), { cause });
        });
