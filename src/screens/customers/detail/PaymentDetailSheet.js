import { useTranslation } from 'react-i18next';

import { getPayment, reversePayment } from '../../../database/payments';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOwner } from '../../../hooks/useIsOwner';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useStoreContext } from '../../../hooks/useStoreContext';
import {
  formatCalendarDate,
  formatDateTime,
  formatMoneyShort,
  formatPaymentMode,
  joinDetails,
} from '../../../localization';
import {
  AppText,
  Banner,
  BottomSheet,
  Button,
  QueryView,
  ValueRow,
  useConfirm,
  useToast,
} from '../../../widgets';

/** A payment's details, and for the owner its reversal. Open while mounted. */
export const PaymentDetailSheet = ({ paymentId, customerName, onClose }) => {
  const { t } = useTranslation('customers');
  const context = useStoreContext();
  const isOwner = useIsOwner();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const query = useLiveQuery(database => getPayment(database, { paymentId }), [paymentId]);

  const [confirmReversal] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('payment.reverseTitle', { name: customerName, amountPaise: query.data.amountPaise }),
      message: t('payment.reverseMessage'),
      confirmLabel: t('payment.reverseConfirm'),
      cancelLabel: t('payment.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await reversePayment(context, { paymentId });
      onClose();
      showToast(t('payment.reversed'));
    }
  });

  const footer = query.data?.reversedAt === null && (
    <Button
      variant="dangerOutline"
      icon="undo-variant"
      label={t('payment.reverse')}
      disabledReason={isOwner ? undefined : t('errors.reversalOwnerOnly')}
      onPress={confirmReversal}
    />
  );

  return (
    <BottomSheet title={t('payment.details')} footer={footer} onClose={onClose}>
      <QueryView query={query}>
        {payment => (
          <>
            {payment.reversedAt !== null && (
              <Banner
                tone="danger"
                icon="undo-variant"
                title={t('payment.reversed')}
                message={joinDetails(formatDateTime(payment.reversedAt), payment.reversedByName)}
              />
            )}
            <ValueRow
              isStrong
              label={t('payment.amount')}
              value={formatMoneyShort(payment.amountPaise)}
            />
            <ValueRow label={t('payment.mode')} value={formatPaymentMode(payment.mode)} />
            <ValueRow
              label={t('common:labels.date')}
              value={formatCalendarDate(payment.businessDate)}
            />
            {payment.createdByName !== null && (
              <ValueRow label={t('payment.recordedBy')} value={payment.createdByName} />
            )}
            {payment.note !== null && <AppText color="secondaryText">{payment.note}</AppText>}
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
};
