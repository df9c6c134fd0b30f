import Count, { labelWithCount } from '../Count';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Text from '../Text';
import styles from './styles';

/** One destination of the TabBar or, `inline`, of the Sidebar. Its icon fills in when it is selected. */
export default function NavItem({ item, selected, inline, onSelect }) {
  const tone = selected ? 'emerald' : 'muted';
  const solid = item.icon.replace(/-outline$/, '');
  return (
    <Tappable
      role="tab"
      label={labelWithCount(item.label, item.count)}
      aria-selected={selected}
      highlight={inline}
      onPress={() => onSelect(item.key)}
      style={inline ? [styles.inline, selected && styles.lit] : styles.stacked}
    >
      <Icon name={selected ? solid : `${solid}-outline`} tone={tone} size={inline ? 20 : 23} />
      <Text
        variant={inline ? 'strong' : 'tag'}
        tone={tone}
        lines={1}
        maxFontSizeMultiplier={1.2}
        style={inline ? styles.inlineLabel : styles.stackedLabel}
      >
        {item.label}
      </Text>
      <Count value={item.count} style={!inline && styles.count} />
    </Tappable>
  );
}
