import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getSupplier, saveSupplier } from '../../database/suppliers';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { Button, FormFields, QueryView, Screen, ScrollBody, useToast } from '../../widgets';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

import { SupplierFields, getSupplierFormValues, readSupplierFormValues } from './SupplierFields';

const SupplierForm = ({ supplier, navigation }) => {
  const { t } = useTranslation('suppliers');
  const context = useStoreContext();
  const isOwner = useIsOwner();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: getSupplierFormValues(supplier) });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);
  const [save, isSaving] = useFormSubmit(form, async values => {
    await saveSupplier(context, { id: supplier?.id, ...readSupplierFormValues(values) });
    allowLeave();
    showToast(t('saved', { name: values.name }));
    navigation.goBack();
  });
  return (
    <Screen
      title={supplier ? t('edit') : t('add')}
      footer={<Button label={t('save')} isBusy={isSaving} onPress={save} />}
    >
      <ScrollBody>
        <FormFields form={form}>
          <SupplierFields hasDetails hasOpeningBalance={isOwner} />
        </FormFields>
      </ScrollBody>
    </Screen>
  );
};

const ExistingSupplierForm = ({ supplierId, navigation }) => {
  const { t } = useTranslation('suppliers');
  const query = useLiveQuery(database => getSupplier(database, { supplierId }), [supplierId]);
  return (
    <OwnerOnlyScreen title={t('edit')}>
      {query.data ? (
        <SupplierForm supplier={query.data} navigation={navigation} />
      ) : (
        <Screen title={t('edit')}>
          <QueryView query={query} />
        </Screen>
      )}
    </OwnerOnlyScreen>
  );
};

/** Adds a supplier or, for the owner, edits the supplier `supplierId`. */
export const SupplierFormScreen = ({ navigation, route }) =>
  route.params?.supplierId ? (
    <ExistingSupplierForm supplierId={route.params.supplierId} navigation={navigation} />
  ) : (
    <SupplierForm navigation={navigation} />
  );
