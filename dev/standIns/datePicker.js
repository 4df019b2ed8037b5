import moment from 'moment';
import { useState } from 'react';
import { Button, Modal, StyleSheet, View } from 'react-native';
import { toIndiaMoment } from '../../src/domain/dates';

const FIELDS_BY_MODE = {
  date: { label: 'Date', format: 'YYYY-MM-DD', units: ['year', 'month', 'date'] },
  time: { label: 'Time', format: 'HH:mm', units: ['hour', 'minute'] },
};

/** Creates `services.DatePicker` around `Input`, which takes `{type, label, text, onChangeText}`. */
export const createDatePicker = Input =>
  function DatePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
    const { label, format, units } = FIELDS_BY_MODE[mode];
    const formatValue = date => toIndiaMoment(date.getTime()).format(format);
    const [text, setText] = useState(formatValue(value));

    const parsed = moment.utc(text, format, true);
    const isOutOfRange =
      mode === 'date' &&
      Boolean(
        (minimumDate && text < formatValue(minimumDate)) ||
        (maximumDate && text > formatValue(maximumDate))
      );

    const confirmValue = () => {
      const fields = Object.fromEntries(units.map(unit => [unit, parsed.get(unit)]));
      onConfirm(toIndiaMoment(value.getTime()).set(fields).toDate());
    };

    return (
      <Modal transparent onRequestClose={onCancel}>
        <View style={styles.backdrop}>
          <View style={styles.dialog}>
            <Input type={mode} label={label} text={text} onChangeText={setText} />
            <Button
              title="OK"
              disabled={!parsed.isValid() || isOutOfRange}
              onPress={confirmValue}
            />
            <Button title="Cancel" onPress={onCancel} />
          </View>
        </View>
      </Modal>
    );
  };

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0008' },
  dialog: { gap: 12, padding: 24, borderRadius: 12, backgroundColor: 'white' },
});
