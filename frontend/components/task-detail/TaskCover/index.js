import { isSameDayTurnover } from '#domain/rules/tasks.js';
import CoverPhoto from '@/components/photos/CoverPhoto';
import PendingPill from '@/components/sync/PendingPill';
import { Pill } from '@/components/ui';
import { t } from '@/locales';
import styles from './styles';

/** The apartment's cover at the top of a task's card. Its pills are overlaid, so a pending tick shifts no row. */
export default function TaskCover({ task, apartment }) {
  const isTurnover = isSameDayTurnover(task, apartment);
  return (
    <CoverPhoto apartment={apartment} style={styles.cover}>
      {isTurnover && <Pill onPhoto tone="amber" icon="flash" label={t('Same day')} style={styles.turnover} />}
      <PendingPill record={task} onPhoto style={styles.pending} />
    </CoverPhoto>
  );
}
