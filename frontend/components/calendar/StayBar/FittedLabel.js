import { use } from 'react';
import { View } from 'react-native';
import { IdleScrollXContext } from '../Timeline/useIdleScrollX';
import styles from './styles';

// The label's left padding plus the margins at the end of the bar.
const LABEL_INSETS = 19;
// One letter and an ellipsis.
const MIN_LABEL_WIDTH = 26;

/** Limits a pinned label to the visible part of its bar (`left`, `width`), so that it ends in an ellipsis. */
export default function FittedLabel({ left, width, children }) {
  const scrollX = use(IdleScrollXContext);
  const right = left + width;
  const isPartlyHidden = scrollX !== null && left < scrollX && scrollX < right;
  const maxWidth = right - scrollX - LABEL_INSETS;
  const fittedStyle = maxWidth < MIN_LABEL_WIDTH ? styles.hiddenLabel : { maxWidth };
  return <View style={[styles.label, isPartlyHidden && fittedStyle]}>{children}</View>;
}
