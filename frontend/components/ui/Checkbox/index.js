import Labelled from '../Labelled';
import Tappable from '../Tappable';
import Text from '../Text';
import Tick from '../Tick';
import styles from './styles';

/** A round tick box. `compact` leaves the label to screen readers; `strike` crosses it out once ticked. */
export default function Checkbox({ label, value, onChange, error, hint, compact, strike, ...rest }) {
  return (
    <Labelled error={error} hint={hint}>
      <Tappable
        role="checkbox"
        aria-checked={!!value}
        label={label}
        onPress={() => onChange(!value)}
        style={styles.target}
        {...rest}
      >
        <Tick checked={!!value} />
        {!compact && (
          <Text grow struck={strike && value}>
            {label}
          </Text>
        )}
      </Tappable>
    </Labelled>
  );
}
