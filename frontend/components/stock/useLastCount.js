import { useSelector } from 'react-redux';
import { descending } from '#domain/rules/order.js';
import { useNow } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';
import { formatWhen } from '@/locales/format';
import { selectMemberNames } from '@/store/selectors/supplies';

/** "counted 09:15 by Inês", for an apartment's stock. */
export function useLastCount(stock) {
  const now = useNow();
  const memberNames = useSelector(selectMemberNames);
  const [last] = stock.filter(({ countedAt }) => countedAt).sort(descending('countedAt'));
  if (!last) return t('not counted yet');
  return t('counted {{when}} by {{name}}', {
    when: formatWhen(last.countedAt, now),
    name: memberNames[last.countedBy],
  });
}
