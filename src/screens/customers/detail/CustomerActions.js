import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { setCustomerArchived } from '../../../database/customers';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCallPhone } from '../../../hooks/useCallPhone';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { RouteName } from '../../../navigation/routeNames';
import { ActionMenu, IconAction, useToast } from '../../../widgets';

/** The call button and the menu in a customer's header. */
export const CustomerActions = ({ customer }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const context = useStoreContext();
  const callPhone = useCallPhone();
  const { showToast } = useToast();
  const { id: customerId, name, phone } = customer;
  const isArchived = customer.archivedAt !== null;

  const [restore] = useAsyncAction(() =>
    setCustomerArchived(context, { customerId, isArchived: false })
  );
  const [archive] = useAsyncAction(async () => {
    await setCustomerArchived(context, { customerId, isArchived: true });
    showToast(t('archive.done', { name }), { onUndo: restore });
  });

  const actions = [
    {
      label: t('detail.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate(RouteName.CUSTOMER_FORM, { customerId }),
    },
    !isArchived && {
      label: t('appointments.book'),
      icon: 'calendar-plus',
      onPress: () => navigation.navigate(RouteName.APPOINTMENT_FORM, { customerId }),
    },
    isArchived
      ? { label: t('archive.restore'), icon: 'archive-arrow-up-outline', onPress: restore }
      : { label: t('archive.action'), icon: 'archive-outline', onPress: archive },
  ];

  return (
    <>
      {phone !== null && (
        <IconAction
          icon="phone-outline"
          label={t('detail.call', { name })}
          onPress={() => callPhone(phone)}
        />
      )}
      <ActionMenu title={name} actions={actions} />
    </>
  );
};
