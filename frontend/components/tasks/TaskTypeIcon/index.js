import { IconTile } from '@/components/ui';
import { TASK_TYPE_STYLES } from '../labels';

export default function TaskTypeIcon({ type, ...rest }) {
  const { icon, tone } = TASK_TYPE_STYLES[type];
  return <IconTile icon={icon} tone={tone} {...rest} />;
}
