import Welcome from '@/components/access/Welcome';
import { Button, IconTile, Notice } from '@/components/ui';
import { defineText, t } from '@/locales';

const CONTENT_BY_STANDING = {
  pending: {
    icon: 'hourglass-outline',
    tone: 'amber',
    title: defineText('Waiting for approval'),
    body: defineText(
      'We’ll email you as soon as your request is approved. Joining a team? Ask your host to invite this address.',
    ),
  },
  rejected: {
    icon: 'close-circle-outline',
    tone: 'grey',
    title: defineText('Request declined'),
    body: defineText(
      'We can’t offer you a workspace at the moment. A host can still invite you to their team.',
    ),
  },
  suspended: {
    icon: 'pause-circle-outline',
    tone: 'red',
    title: defineText('Workspace suspended'),
    body: defineText(
      'Nothing has been deleted. Contact whoever runs this Innlet server to have it opened again.',
    ),
  },
};

/** Explains why a person has no access. The route's name is one of STANDINGS. */
export default function StandingScreen({ navigation, route }) {
  const { icon, tone, title, body } = CONTENT_BY_STANDING[route.name];
  const { email, requested } = route.params ?? {};
  const mayRequest = route.name === 'pending' && !requested;
  return (
    <Welcome
      leading={<IconTile icon={icon} tone={tone} size={48} />}
      title={t(title)}
      body={t(body)}
      link={
        mayRequest && {
          lead: t('Not asked yet?'),
          label: t('Request access'),
          onPress: () => navigation.replace('request-access'),
        }
      }
    >
      {Boolean(email) && (
        <Notice tone="grey" icon="mail-outline">
          {email}
        </Notice>
      )}
      <Button variant="secondary" label={t('Back to sign-in')} onPress={() => navigation.popTo('sign-in')} />
    </Welcome>
  );
}
