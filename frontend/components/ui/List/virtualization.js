/**
 * Props for every FlashList. By default it fills the first viewport two rows at a time, with a layout pass for each
 * pair, and on the web it renders twice as far ahead as on a phone.
 */
export const VIRTUALIZATION_PROPS = { drawDistance: 250, overrideProps: { initialDrawBatchSize: 8 } };
