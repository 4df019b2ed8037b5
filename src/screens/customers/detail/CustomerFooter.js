import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isMobileNumber } from '../../../domain/phone';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreProfile } from '../../../hooks/useStoreProfile';
import { useWhatsApp } from '../../../hooks/useWhatsApp';
import { Button, Inline } from '../../../widgets';
import { RecordPaymentSheet } from './RecordPaymentSheet';
import { composeReminder } from './reminder';

/** Record payment, and Remind while the customer has dues. */
export const CustomerFooter = ({ customer }) => {
  const { t } = useTranslation('customers');
  const store = useStoreProfile();
  const openWhatsApp = useWhatsApp();
  const [isRecording, setIsRecording] = useState(false);

  const [sendReminder] = useAsyncAction(() =>
    openWhatsApp({
      phone: customer.phone && isMobileNumber(customer.phone) ? customer.phone : null,
      text: composeReminder(customer, store),
    })
  );

  return (
    <>
      <Inline align="stretch">
        {customer.duesPaise > 0 && (
          <Button
            variant="outline"
            icon="whatsapp"
            label={t('reminder.action')}
            onPress={sendReminder}
          />
        )}
        <Button
          label={t('payment.record')}
          style={styles.mainAction}
          onPress={() => setIsRecording(true)}
        />
      </Inline>
      {isRecording && (
        <RecordPaymentSheet customer={customer} onClose={() => setIsRecording(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  mainAction: { flex: 1 },
});
