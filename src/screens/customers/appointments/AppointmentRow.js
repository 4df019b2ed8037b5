import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { saveAppointment } from '../../../database/appointments';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { formatTimeOfDay, joinDetails } from '../../../localization';
import { AppText, IconAction, ListRow, Tag, useToast } from '../../../widgets';

const TONES_BY_STATUS = { booked: 'primary', done: 'success', cancelled: 'neutral' };

/** One `listAppointments` row. A booked one can be marked as done in one tap. */
export const AppointmentRow = ({ appointment, onPress }) => {
  const { t } = useTranslation('customers');
  const context = useStoreContext();
  const { showToast } = useToast();
  const { id, customerName: name, doctorName, note, scheduledAt, status } = appointment;
  const time = formatTimeOfDay(scheduledAt);
  const statusLabel = t(`appointments.statuses.${status}`);
  const isCancelled = status === 'cancelled';

  const [undoDone] = useAsyncAction(() => saveAppointment(context, { id, status: 'booked' }));
  const [markDone] = useAsyncAction(async () => {
    await saveAppointment(context, { id, status: 'done' });
    showToast(t('appointments.markedDone', { name }), { onUndo: undoDone });
  });

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(doctorName, note)}
      label={[time, name, doctorName, note, statusLabel].filter(Boolean).join(', ')}
      leading={
        <View style={styles.schedule}>
          <AppText variant="strong" color={isCancelled ? 'secondaryText' : 'text'}>
            {time}
          </AppText>
          <Tag label={statusLabel} tone={TONES_BY_STATUS[status]} />
        </View>
      }
      isMuted={isCancelled}
      onPress={onPress}
      trailing={
        status === 'booked' && (
          <IconAction
            variant="tinted"
            icon="check"
            label={t('appointments.markDone', { name })}
            onPress={markDone}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  schedule: { alignItems: 'flex-start', minWidth: 74 },
});
