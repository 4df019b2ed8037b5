import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getCustomer, saveCustomer } from '../../database/customers';
import { pickChangedFields } from '../../database/rows';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { Button, QueryView, Screen, ScrollBody, useToast } from '../../widgets';
import { CustomerFields, getCustomerColumns, getCustomerFormValues } from './buyers/CustomerFields';

const CustomerForm = ({ customer, navigation }) => {
  const { t } = useTranslation('customers');
  const context = useStoreContext();
  const { showToast } = useToast();
  // Only fields that differ from this are saved, so an edit that syncs in meanwhile is kept.
  const [initialCustomer] = useState(customer);
  const form = useForm({ defaultValues: getCustomerFormValues(customer) });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

  const [save, isSaving] = useFormSubmit(form, async values => {
    const columns = getCustomerColumns(values);
    const fields = customer ? pickChangedFields(initialCustomer, columns) : columns;
    if (fields) {
      await saveCustomer(context, fields);
    }
    allowLeave();
    showToast(t('form.saved', { name: values.name }));
    navigation.goBack();
  });

  return (
    <Screen
      title={customer ? t('form.editTitle') : t('buyers.add')}
      footer={<Button label={t('billing:customer.save')} isBusy={isSaving} onPress={save} />}
    >
      <ScrollBody>
        <CustomerFields form={form} customerId={customer?.id} />
      </ScrollBody>
    </Screen>
  );
};

const ExistingCustomerForm = ({ customerId, navigation }) => {
  const { t } = useTranslation('customers');
  const query = useLiveQuery(database => getCustomer(database, { customerId }), [customerId]);
  return query.data ? (
    <CustomerForm customer={query.data} navigation={navigation} />
  ) : (
    <Screen title={t('form.editTitle')}>
      <QueryView query={query} />
    </Screen>
  );
};

/** Adds a customer, or edits the customer `customerId`. */
export const CustomerFormScreen = ({ navigation, route }) =>
  route.params?.customerId ? (
    <ExistingCustomerForm customerId={route.params.customerId} navigation={navigation} />
  ) : (
    <CustomerForm navigation={navigation} />
  );
