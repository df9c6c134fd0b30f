import { passagesOf } from '#domain/rules/direction.js';
import { Text } from '@/components/ui';

/** What someone wrote, each passage in its own direction. */
export default function Words({ text, ...rest }) {
  return passagesOf(text).map((passage, index) => (
    <Text key={index} userText selectable {...rest}>
      {passage}
    </Text>
  ));
}
