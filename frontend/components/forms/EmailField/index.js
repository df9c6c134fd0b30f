import { Field } from '@/components/ui';

export default function EmailField(props) {
  return <Field icon="mail-outline" inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}
