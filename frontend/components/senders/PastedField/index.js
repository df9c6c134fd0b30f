import FormField from '@/components/forms/FormField';

/** A form's field for a value that is copied from elsewhere, which the keyboard must leave as it is. */
export default function PastedField(props) {
  return <FormField autoCapitalize="none" autoCorrect={false} autoComplete="off" {...props} />;
}
