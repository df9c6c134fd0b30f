import { useState } from 'react';
import { Platform } from 'react-native';
import { PDF } from '#domain/rules/files.js';
import { ChoiceSheet } from '@/components/modals';
import { useDevice } from '@/contexts/DeviceContext';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import { useWide } from '@/hooks/useWide';
import { defineText, t } from '@/locales';

const DENIED = {
  camera: defineText('Innlet may not use your camera'),
  library: defineText('Innlet may not open your photos'),
  file: defineText('Innlet may not open your files'),
};

/**
 * Gives `choose()`, which asks where files of these `types` should come from and hands the picked ones to
 * `onFiles`, and the `sheet` to mount for that question.
 */
export function useFilePicker({ title, types, onFiles }) {
  const [asking, setAsking] = useState(false);
  const device = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  // There, all three sources would open the same dialog.
  const onDesktop = useWide() && Platform.OS === 'web';

  async function explainDenial(source) {
    const agreed = await confirm({
      title: t(DENIED[source]),
      body: t('Access is turned off for Innlet on this device. Allow it in Settings, then try again.'),
      confirmLabel: t('Open Settings'),
      cancelLabel: t('Not now'),
      tone: 'amber',
      icon: 'lock-closed-outline',
    });
    if (agreed) await device.openSettings();
  }

  async function pick(source) {
    const picked = await device.pickFiles(source, types).catch(() => null);
    if (!picked) toast(t('That could not be opened on this device. Try another way.'), { tone: 'red' });
    else if (picked.denied) await explainDenial(source);
    else if (picked.files.length > 0) onFiles(picked.files);
  }

  const options = [
    { value: 'camera', label: t('Take a photo'), icon: 'camera-outline', tone: 'emerald' },
    { value: 'library', label: t('Choose from your photos'), icon: 'images-outline', tone: 'blue' },
    {
      value: 'file',
      label: t('Choose files'),
      detail: types.includes(PDF)
        ? t('JPEG, PNG, HEIC or PDF, up to 20 MB each')
        : t('JPEG, PNG or HEIC, up to 20 MB each'),
      icon: 'folder-open-outline',
      tone: 'violet',
    },
  ];
  return {
    choose: () => (onDesktop ? pick('file') : setAsking(true)),
    sheet: (
      <ChoiceSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={title}
        options={options}
        onChange={pick}
      />
    ),
  };
}
