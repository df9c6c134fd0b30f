import { Icon, Row } from '@/components/ui';
import { useCopy } from '@/hooks/useCopy';
import { t } from '@/locales';

/** A value over its label. A tap copies it. */
export default function CopyRow({ label, value, ...rest }) {
  const copy = useCopy();
  return (
    <Row
      lines={1}
      chevron={false}
      title={value}
      detail={label}
      trailing={<Icon name="copy-outline" tone="muted" size={18} label={t('Copy')} />}
      onPress={() => copy(value)}
      {...rest}
    />
  );
}
