import { t } from '@/locales';
import IconButton from '../IconButton';
import Stack from '../Stack';
import Tappable from '../Tappable';
import Text from '../Text';
import styles from './styles';

/**
 * A screen's title. A tab's is `large`, with its subtitle in emerald capitals; a pushed screen's has
 * `onBack`. Children, such as a search field and chips, stay pinned under it. `titleAction` holds
 * Tappable's props, and makes the title a button.
 */
export default function Header({ title, subtitle, large, onBack, leading, titleAction, actions, children }) {
  const titles = (
    <Stack grow gap={large ? 'xxs' : 'none'}>
      <Text variant={large ? 'title' : 'subheading'} role="heading" lines={large ? 1 : 2}>
        {title}
      </Text>
      {!!subtitle && (
        <Text
          variant={large ? 'overline' : 'detail'}
          tone={large ? 'emerald' : 'muted'}
          lines={large ? 2 : 1}
        >
          {subtitle}
        </Text>
      )}
    </Stack>
  );
  return (
    <Stack style={styles.header}>
      <Stack row style={large ? styles.largeBar : styles.bar}>
        {onBack && <IconButton icon="chevron-back" label={t('Back')} onPress={() => onBack()} />}
        {leading}
        {titleAction ? (
          <Tappable style={styles.titleButton} {...titleAction}>
            {titles}
          </Tappable>
        ) : (
          titles
        )}
        {actions && (
          <Stack row gap="sm">
            {actions}
          </Stack>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
