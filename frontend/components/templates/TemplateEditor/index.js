import { useState } from 'react';
import FormField from '@/components/forms/FormField';
import FormScreen from '@/components/forms/FormScreen';
import { Deferred } from '@/components/ui';
import { t } from '@/locales';
import Approvals from '../Approvals';
import Bodies from '../Bodies';
import Delivery from '../Delivery';
import TemplatePreview from '../TemplatePreview';
import Actions from './Actions';
import { useTemplateForm } from './useTemplateForm';

function formatSubtitle({ trigger, active }) {
  if (trigger === 'manual') return t('Template · sent by hand');
  return active ? t('Template · on') : t('Template · off');
}

export default function TemplateEditor({ saved, original }) {
  const form = useTemplateForm({ saved, original });
  const [language, setLanguage] = useState(() => Object.keys(form.getValues('bodies'))[0]);
  const shared = { form, language, onLanguage: setLanguage };

  return (
    <FormScreen
      form={form}
      title={saved?.name ?? t('New template')}
      subtitle={saved && formatSubtitle(saved)}
    >
      <FormField form={form} name="name" label={t('Name')} placeholder={t('Only your team sees it')} />
      <Delivery form={form} saved={saved} />
      <Bodies {...shared} saved={saved} />
      <Deferred>
        <TemplatePreview {...shared} />
        <Approvals form={form} />
        {saved && <Actions template={saved} form={form} />}
      </Deferred>
    </FormScreen>
  );
}
