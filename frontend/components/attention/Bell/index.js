import { useSelector } from 'react-redux';
import { IconButton } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';
import { selectAttentionCount } from '../selectors';

export default function Bell() {
  const now = useNow();
  const count = useSelector((state) => selectAttentionCount(state, now));
  const open = useOpen();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('Attention')}
      count={count}
      onPress={() => open('attention')}
    />
  );
}
