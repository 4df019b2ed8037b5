import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOwner } from '../../hooks/useIsOwner';
import { RouteName } from '../../navigation/routeNames';
import { ActionMenu } from '../../widgets';
import { CancelBillSheet } from '../billing/CancelBillSheet';

/** The actions on a saved `bill` that the user's role and the bill's status allow. */
export const InvoiceMenu = ({ bill }) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const [isCancelling, setIsCancelling] = useState(false);
  const isActive = bill.status === 'active';

  const actions = [
    isActive && {
      label: t('menu.returnItems'),
      icon: 'keyboard-return',
      onPress: () => navigation.navigate(RouteName.SALE_RETURN, { billId: bill.id }),
    },
    {
      label: t('menu.repeatBill'),
      icon: 'repeat',
      onPress: () => navigation.navigate(RouteName.NEW_BILL, { repeatBillId: bill.id }),
    },
    bill.customerId && {
      label: t('menu.viewCustomer'),
      icon: 'account-outline',
      onPress: () => navigation.navigate(RouteName.CUSTOMER, { customerId: bill.customerId }),
    },
    isOwner && {
      label: t('menu.changeTemplate'),
      icon: 'palette-outline',
      onPress: () => navigation.navigate(RouteName.INVOICE_SETTINGS),
    },
    isOwner &&
      isActive && {
        label: t('menu.cancelBill'),
        icon: 'cancel',
        isDestructive: true,
        onPress: () => setIsCancelling(true),
      },
  ];

  return (
    <>
      <ActionMenu title={bill.number} actions={actions} />
      {isCancelling && <CancelBillSheet bill={bill} onClose={() => setIsCancelling(false)} />}
    </>
  );
};
