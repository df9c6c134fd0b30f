import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { t } from '@/locales';
import styles from './styles';

/** The way through pictures without swiping. It lies over its parent. */
export default function Arrows({ index, count, onShow }) {
  return (
    <View style={styles.arrows}>
      {index > 0 && (
        <IconButton
          variant="onPhoto"
          icon="chevron-back"
          label={t('Previous photo')}
          onPress={() => onShow(index - 1)}
        />
      )}
      {index < count - 1 && (
        <IconButton
          variant="onPhoto"
          icon="chevron-forward"
          label={t('Next photo')}
          onPress={() => onShow(index + 1)}
          style={styles.next}
        />
      )}
    </View>
  );
}
