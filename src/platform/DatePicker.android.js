import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Opens the system dialog once; the library's component reopens it on each new callback prop. */
export const DatePicker = ({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) => {
  const confirmValue = useEffectEvent(date => onConfirm(date));
  const cancelDialog = useEffectEvent(() => onCancel());
  const getDateOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDateOptions(),
      mode,
      timeZoneName: 'Asia/Kolkata',
      onValueChange: (_event, date) => confirmValue(date),
      onDismiss: () => cancelDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};
