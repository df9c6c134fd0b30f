import IconTile from '@/components/ui/IconTile';
import Stack from '@/components/ui/Stack';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import Tick from '@/components/ui/Tick';
import styles from './styles';

export default function Choice({ option, role, checked, onPress }) {
  const { label, detail, icon, leading, tone, disabled } = option;
  const ink = tone === 'red' ? 'red' : 'text';
  return (
    <Tappable
      highlight
      role={role}
      aria-checked={role === 'button' ? undefined : checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.choice, checked && role === 'radio' && styles.chosen]}
    >
      {icon ? <IconTile icon={icon} tone={disabled ? 'grey' : tone} /> : leading}
      <Stack grow gap="xxs">
        <Text variant="strong" tone={disabled ? 'muted' : ink} lines={2}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="detail" lines={3}>
            {detail}
          </Text>
        )}
      </Stack>
      {(checked || role === 'checkbox') && <Tick checked={checked} />}
    </Tappable>
  );
}
