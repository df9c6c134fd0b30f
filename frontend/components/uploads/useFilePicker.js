import { useState } from 'react';
import { Platform } from 'react-native';
import { PDF } from '#domain/rules/files.js';
import { ChoiceSheet } from '@/components/modals';
import { useDevice } from '@/contexts/DeviceContext';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import { useServer } from '@/contexts/WorkspaceContext';
import { useWide } from '@/hooks/useWide';
import { defineText, t } from '@/locales';

const DENIAL_TITLES = {
  camera: defineText('Innlet may not use your camera'),
  library: defineText('Innlet may not open your photos'),
  file: defineText('Innlet may not open your files'),
};

/**
 * Returns `openPicker()`, which asks for a source and passes the picked files of these `types` to `onFiles`, and the
 * `pickerSheet` to mount. If Android destroys the app meanwhile, the files go to `recoveryTarget` at the next start.
 */
export function useFilePicker({ title, types, onFiles, recoveryTarget }) {
  const [isOpen, setIsOpen] = useState(false);
  const { openSettings } = useDevice();
  const { filePicker } = useServer();
  const confirm = useConfirm();
  const toast = useToast();
  // On a desktop, all three sources would open the same dialog.
  const isDesktop = useWide() && Platform.OS === 'web';

  async function explainDenial(source) {
    const isConfirmed = await confirm({
      title: t(DENIAL_TITLES[source]),
      body: t('Access is turned off for Innlet on this device. Allow it in Settings, then try again.'),
      confirmLabel: t('Open Settings'),
      cancelLabel: t('Not now'),
      tone: 'amber',
      icon: 'lock-closed-outline',
    });
    if (isConfirmed) await openSettings();
  }

  async function pickFrom(source) {
    const picked = await filePicker.pickFiles(source, types, recoveryTarget).catch(() => null);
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
    openPicker: () => (isDesktop ? pickFrom('file') : setIsOpen(true)),
    pickerSheet: (
      <ChoiceSheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        onChange={pickFrom}
      />
    ),
  };
}
