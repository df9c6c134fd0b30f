import Row from '../Row';
import SwitchTrack from '../SwitchTrack';

/** A row, for a RowGroup, that is one large on-off switch. */
export default function SwitchRow({ label, value, onChange, error, hint, ...rest }) {
  return (
    <Row
      role="switch"
      aria-checked={!!value}
      accessibilityHint={error || hint}
      label={label}
      title={label}
      detail={error || hint}
      detailTone={error ? 'red' : 'muted'}
      lines={5}
      chevron={false}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack value={value} />}
      {...rest}
    />
  );
}
