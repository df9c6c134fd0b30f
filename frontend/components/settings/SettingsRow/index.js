import { Row } from '@/components/ui';
import { useOpen, useSelectedId } from '@/hooks/useOpen';

/** A Row that opens `screen`, and is marked while that screen is beside it. */
export default function SettingsRow({ screen, ...rowProps }) {
  const open = useOpen();
  const isSelected = useSelectedId() === screen;
  return <Row lines={1} selected={isSelected} onPress={() => open(screen)} {...rowProps} />;
}
