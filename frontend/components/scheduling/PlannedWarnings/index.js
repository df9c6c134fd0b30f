import { Notice } from '@/components/ui';

export default function PlannedWarnings({ warnings }) {
  return warnings.map(({ text, action }) => (
    <Notice key={text} tone="amber" action={action}>
      {text}
    </Notice>
  ));
}
