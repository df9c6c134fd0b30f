import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform } from 'react-native';
import Sheet from '@/components/modals/Sheet';
import { currentLanguage, t } from '@/locales';
import { COLORS } from '@/styles/theme';
import Button from '../Button';
import PickerField from '../PickerField';
import styles from './styles';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Android opens its own dialog. The picker of iOS is a view, so it is shown in a sheet. */
export default function PhonePicker({ mode, label, value, onChange, min, ...rest }) {
  const [draft, setDraft] = useState(null);
  const read = (text) => moment(text, FORMATS[mode], 'en').toDate();
  const minimumDate = min ? read(min) : undefined;

  const choose = (date) => {
    setDraft(null);
    onChange(moment(date).locale('en').format(FORMATS[mode]));
  };
  const open = () => {
    const current = value ? read(value) : new Date();
    const start = minimumDate > current ? minimumDate : current;
    if (Platform.OS === 'ios') setDraft(start);
    else
      DateTimePickerAndroid.open({
        mode,
        value: start,
        minimumDate,
        is24Hour: true,
        onValueChange: (event, date) => choose(date),
      });
  };

  return (
    <>
      <PickerField label={label} caret={false} onPress={open} {...rest} />
      <Sheet
        open={!!draft}
        onClose={() => setDraft(null)}
        title={label}
        footer={<Button label={t('Done')} onPress={() => choose(draft)} />}
      >
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={draft}
          minimumDate={minimumDate}
          onValueChange={(event, date) => setDraft(date)}
          locale={currentLanguage()}
          themeVariant="dark"
          accentColor={COLORS.accent}
          style={styles.picker}
        />
      </Sheet>
    </>
  );
}
