import { Platform } from 'react-native';
import { BrowserPinnedLabel, BrowserScroller } from './BrowserScroller';
import { PhonePinnedLabel, PhoneScroller } from './PhoneScroller';

/**
 * Scrolls `children` (`bodyWidth` × `bodyHeight`) on both axes, with `dates` pinned above and `names` pinned beside
 * them. JavaScript positions nothing during a scroll: `onScrollX` and `onScrollY` only decide what is rendered.
 * `ref` has `scrollToX(x)`.
 */
export const TimelineScroller = Platform.OS === 'web' ? BrowserScroller : PhoneScroller;

/** With `isPinned`, keeps a label in view while the start of its bar (`left`, `width`) is scrolled under the names. */
export const PinnedLabel = Platform.OS === 'web' ? BrowserPinnedLabel : PhonePinnedLabel;
