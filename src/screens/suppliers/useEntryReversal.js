import { useTranslation } from 'react-i18next';

import { reverseSupplierPayment } from '../../database/supplierLedger';
import { reverseSupplierReturn } from '../../database/supplierReturns';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useConfirm } from '../../widgets';

const TEXT_GROUP_BY_KIND = { payment: 'payment', credit: 'credit', return: 'returns' };

/** Returns a function that asks, then reverses a payment, credit note or return of a statement. */
export const useEntryReversal = () => {
  const { t } = useTranslation('suppliers');
  const context = useStoreContext();
  const confirm = useConfirm();
  const [reverseEntry] = useAsyncAction(async ({ id, kind, amountPaise }) => {
    const textGroup = TEXT_GROUP_BY_KIND[kind];
    const isConfirmed = await confirm({
      title: t(`${textGroup}.reverseTitle`, { amountPaise: Math.abs(amountPaise) }),
      message: t(`${textGroup}.reverseMessage`),
      confirmLabel: t(`${textGroup}.reverse`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await (kind === 'payment'
        ? reverseSupplierPayment(context, { paymentId: id })
        : reverseSupplierReturn(context, { returnId: id }));
    }
  });
  return reverseEntry;
};
