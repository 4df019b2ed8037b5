import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../theme';
import { BottomSheet, Button } from '../widgets';

/** Presents the system picker, which is an inline view on iOS, in a sheet with a Done button. */
export const DatePicker = ({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) => {
  const { t, i18n } = useTranslation('common');
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <BottomSheet
      title={t(`labels.${mode}`)}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(selectedValue)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        timeZoneName="Asia/Kolkata"
        locale={`${i18n.language}-IN`}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.picker}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
