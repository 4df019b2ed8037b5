import { useTranslation } from 'react-i18next';

import { updateOrder } from '../../database/orders';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { useWhatsApp } from '../../hooks/useWhatsApp';
import { useServices } from '../../services';
import { useConfirm } from '../../widgets';

import { createOrderMessage } from './orderText';

/** The actions on an open `order`. Each also saves `lines`, and then calls `onSaved`. */
export const useOrderActions = (order, lines, onSaved) => {
  const { t } = useTranslation('orders');
  const context = useStoreContext();
  const store = useStoreProfile();
  const { share } = useServices();
  const openWhatsApp = useWhatsApp();
  const confirm = useConfirm();

  const saveOrder = async fields => {
    await updateOrder(context, { orderId: order.id, lines, ...fields });
    onSaved?.();
  };
  // The order is saved first, since the app may be stopped while another one is in front.
  const [send, isSending] = useAsyncAction(async sendText => {
    await saveOrder({ status: 'sent' });
    await sendText(createOrderMessage(store, lines, t));
  });
  const [save] = useAsyncAction(async fields => {
    await saveOrder(fields);
    return true;
  });
  const cancel = async () => {
    const isConfirmed = await confirm({
      title: t('order.cancelTitle', { name: order.supplier?.name ?? t('unassigned') }),
      message: t('order.cancelMessage'),
      confirmLabel: t('order.cancel'),
      cancelLabel: t('order.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await save({ status: 'cancelled' });
    }
  };

  return {
    save,
    isSending,
    sendByWhatsApp: () => send(text => openWhatsApp({ phone: order.supplier.phone, text })),
    shareAction: {
      label: t('order.share'),
      icon: 'share-variant-outline',
      onPress: () => send(text => share.shareText(text)),
    },
    cancelAction: {
      label: t('order.cancel'),
      icon: 'cancel',
      isDestructive: true,
      onPress: cancel,
    },
  };
};
