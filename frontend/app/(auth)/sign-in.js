import { codeRequestSchema } from '#domain/records/access.js';
import Welcome from '@/components/access/Welcome';
import EmailField from '@/components/forms/EmailField';
import FormField from '@/components/forms/FormField';
import FormProblem from '@/components/forms/FormProblem';
import LanguageButton from '@/components/language/LanguageButton';
import { Button } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';

export default function SignInScreen({ navigation }) {
  const account = useAccount();
  const form = useServerForm({
    schema: codeRequestSchema,
    initial: { email: '' },
    async onSubmit({ email }) {
      await account.askForCode(email);
      navigation.navigate('enter-code', { email });
    },
  });

  return (
    <Welcome
      title={t('Sign in')}
      body={t('We’ll email you a code. No password needed.')}
      footer={<LanguageButton />}
      link={{
        lead: t('New here?'),
        label: t('Request access'),
        onPress: () => navigation.navigate('request-access'),
      }}
    >
      <FormField
        form={form}
        name="email"
        as={EmailField}
        label={t('Email')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FormProblem form={form} />
      <Button label={t('Email me a code')} busy={form.busy} onPress={form.submit} />
    </Welcome>
  );
}
