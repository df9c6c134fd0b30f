import PendingPill from '@/components/sync/PendingPill';
import { Icon, Row, Stack } from '@/components/ui';
import { t } from '@/locales';
import { DOCUMENT_KIND_OPTIONS } from '../labels';

export default function DocumentRow({ document, detail, onPress }) {
  const { label, icon, tone } = DOCUMENT_KIND_OPTIONS[document.kind];
  const badges = (
    <Stack row gap="xs">
      <PendingPill record={document} />
      {document.pinned && <Icon name="bookmark" tone="amber" size={16} />}
    </Stack>
  );
  const hasBadges = document.pinned || document.waiting || document.refusal;
  return (
    <Row
      icon={icon}
      tone={tone}
      title={t(label)}
      detail={detail}
      trailing={hasBadges && badges}
      onPress={onPress}
    />
  );
}
