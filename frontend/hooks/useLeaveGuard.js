import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDevice } from '@/contexts/DeviceContext';
import { useConfirm } from '@/contexts/FeedbackContext';
import { t } from '@/locales';
import { useUnsavedInput } from './useUnsavedInput';

/** Gives `await mayDiscard()`, the one question before typed text is lost. */
export function useMayDiscard() {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('Discard your changes?'),
      body: t('What you entered here has not been saved.'),
      confirmLabel: t('Discard'),
      cancelLabel: t('Keep editing'),
      tone: 'red',
      icon: 'trash-outline',
    });
}

/** Asks before a screen with `unsaved` text is left. Gives `leave(go)`, to go on unasked once it is saved. */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const { warnOnClose } = useDevice();
  const mayDiscard = useMayDiscard();
  const saved = useRef(false);
  useUnsavedInput(unsaved);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await mayDiscard())) navigation.dispatch(data.action);
  });
  useEffect(() => (unsaved ? warnOnClose() : undefined), [unsaved, warnOnClose]);

  return (go = navigation.goBack) => {
    saved.current = true;
    go();
  };
}
