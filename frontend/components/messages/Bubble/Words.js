import { passagesOf } from '#domain/rules/direction.js';
import { Text } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { localizeStayLink } from '../labels';
import { splitLinks } from './splitLinks';
import styles from './styles';

function Link({ text, url, ...rest }) {
  const { openPage } = useDevice();
  const attempt = useAttempt();
  return (
    <Text role="link" onPress={() => attempt(openPage(url))} {...rest} style={styles.link}>
      {text}
    </Text>
  );
}

/** What someone wrote, each passage in its own direction, with web links that open. */
export default function Words({ text, ...rest }) {
  const renderSegment = (segment, index) =>
    segment.url ? <Link key={index} {...segment} {...rest} /> : segment.text;
  return passagesOf(localizeStayLink(text)).map((passage, index) => (
    <Text key={index} userText selectable {...rest}>
      {passage.includes('://') ? splitLinks(passage).map(renderSegment) : passage}
    </Text>
  ));
}
