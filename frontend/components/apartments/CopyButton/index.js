import { IconButton } from '@/components/ui';
import { useCopy } from '@/hooks/useCopy';
import { t } from '@/locales';

export default function CopyButton({ label, value }) {
  const copy = useCopy();
  return (
    <IconButton
      icon="copy-outline"
      tone="soft"
      label={t('Copy: {{label}}', { label })}
      onPress={() => copy(value)}
    />
  );
}
