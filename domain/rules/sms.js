import { SegmentedMessage } from 'sms-segments-calculator';

// More different ones than this are a script, and nothing that the writer could avoid.
const AVOIDABLE_CHARACTERS = 3;

/**
 * How many `parts` a text is sent and charged in, and how many characters are `left` in the last. One
 * `costly` character outside the SMS alphabet cuts every part from 160 characters to 70.
 */
export function measureSms(text) {
  const message = new SegmentedMessage(text);
  const outside = [...new Set(message.getNonGsmCharacters())];
  const bitsEach = message.encodingName === 'GSM-7' ? 7 : 16;
  return {
    parts: message.segmentsCount,
    left: Math.floor(message.segments.at(-1).freeSizeInBits() / bitsEach),
    costly: outside.length <= AVOIDABLE_CHARACTERS ? outside[0] : undefined,
  };
}
