import { accessRequestSchema } from '#domain/records/access.js';
import Welcome from '@/components/access/Welcome';
import EmailField from '@/components/forms/EmailField';
import FormField from '@/components/forms/FormField';
import FormProblem from '@/components/forms/FormProblem';
import { Button } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';

export default function RequestAccessScreen({ navigation }) {
  const account = useAccount();
  const form = useServerForm({
    schema: accessRequestSchema,
    initial: { name: '', businessName: '', email: '', apartmentCount: '' },
    async onSubmit(request) {
      await account.requestAccess(request);
      navigation.replace('pending', { email: request.email, requested: 'yes' });
    },
  });

  return (
    <Welcome
      small
      title={t('Request access')}
      body={t('Tell us about your rentals, and we’ll email you when your workspace is ready.')}
      link={{
        lead: t('Approved or invited?'),
        label: t('Sign in'),
        onPress: () => navigation.popTo('sign-in'),
      }}
    >
      <FormField form={form} name="name" label={t('Your name')} icon="person-outline" autoComplete="name" />
      <FormField form={form} name="businessName" label={t('Business name')} icon="briefcase-outline" />
      <FormField form={form} name="email" as={EmailField} label={t('Email')} autoComplete="email" />
      <FormField
        form={form}
        name="apartmentCount"
        label={t('Number of apartments')}
        icon="home-outline"
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      <FormProblem form={form} />
      <Button label={t('Send request')} busy={form.busy} onPress={form.submit} />
    </Welcome>
  );
}
