import { use } from 'react';
import { IdleSpanContext } from '../Timeline/useIdleSpan';
import { PinnedLabel } from '../TimelineScroller';
import styles from './styles';

// The bar's margin, and the gap between the label and the end of the bar or of the viewport.
const LABEL_INSETS = 11;
// The label's padding, one letter and an ellipsis.
const MIN_LABEL_WIDTH = 34;
const ICON_WIDTH = 18;

function getFittedStyle(span, { left, width }, minWidth) {
  if (!span) return undefined;
  const visibleWidth = Math.min(left + width, span.right) - Math.max(left, span.left);
  if (visibleWidth <= 0 || visibleWidth >= width) return undefined;
  const maxWidth = visibleWidth - LABEL_INSETS;
  return maxWidth < minWidth ? styles.hiddenLabel : { maxWidth };
}

/** A PinnedLabel that fits the visible part of its bar (`left`, `width`), and so ends in an ellipsis. */
export default function FittedLabel({ icon, children, ...barProps }) {
  const style = getFittedStyle(use(IdleSpanContext), barProps, MIN_LABEL_WIDTH + (icon ? ICON_WIDTH : 0));
  return (
    <PinnedLabel {...barProps} style={style}>
      {icon}
      {children}
    </PinnedLabel>
  );
}
