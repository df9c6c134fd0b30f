import { loginSchema, STANDINGS } from '#domain/records/access.js';
import ResendCode from '@/components/access/ResendCode';
import Welcome from '@/components/access/Welcome';
import FormField from '@/components/forms/FormField';
import FormProblem from '@/components/forms/FormProblem';
import { Button, CodeField } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';
import SignInScreen from './sign-in';

const schema = loginSchema.pick({ code: true });

export default function EnterCodeScreen({ navigation, route }) {
  const email = route.params?.email;
  const account = useAccount();
  const form = useServerForm({
    schema,
    initial: { code: '' },
    onSubmit: ({ code }) =>
      account.signIn(email, code).catch((error) => {
        if (!STANDINGS.includes(error.code)) throw error;
        navigation.replace(error.code, { email });
      }),
  });

  if (!email) return <SignInScreen navigation={navigation} />;
  return (
    <Welcome
      title={t('Check your email')}
      body={t('Enter the code we sent to {{email}}.', { email })}
      link={{ lead: t('Wrong address?'), label: t('Change it'), onPress: navigation.goBack }}
    >
      <FormField
        form={form}
        name="code"
        as={CodeField}
        label={t('Code')}
        compact
        autoFocus
        onComplete={form.submit}
      />
      <FormProblem form={form} />
      <Button label={t('Sign in')} busy={form.busy} onPress={form.submit} />
      <ResendCode email={email} onSent={() => form.reset()} />
    </Welcome>
  );
}
