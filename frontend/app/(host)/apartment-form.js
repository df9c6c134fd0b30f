import NewApartmentForm from '@/components/apartments/NewApartmentForm';
import PartForm from '@/components/apartments/PartForm';
import { PARTS } from '@/components/apartments/parts';
import TextsForm from '@/components/apartments/TextsForm';
import Missing from '@/components/navigation/Missing';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';

/** Adds an apartment, perhaps as a `copyOf` another. With an `id` it edits one `part`, in a `language`. */
export default function ApartmentFormScreen({ route }) {
  const { id, part: key, language, copyOf, next } = route.params ?? {};
  const apartment = useRecord('apartments', id ?? copyOf);
  if (!id) return <NewApartmentForm original={apartment} opensListing={next === 'listing'} />;
  if (!apartment) return <Missing title={t('Edit apartment')} />;

  const part = Object.hasOwn(PARTS, key) ? PARTS[key] : PARTS.arrival;
  const Form = part.texts ? TextsForm : PartForm;
  return <Form key={key} apartment={apartment} part={part} language={language} />;
}
