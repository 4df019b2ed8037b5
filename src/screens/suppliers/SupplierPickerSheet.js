import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listSuppliers, saveSupplier } from '../../database/suppliers';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { joinDetails } from '../../localization';
import { EmptyState, ListRow, PickerSheet } from '../../widgets';
import { FormSheet } from '../shared/FormSheet';

import { SupplierFields, getSupplierFormValues, readSupplierFormValues } from './SupplierFields';

const NewSupplierSheet = ({ initialFields, onCreate, onClose }) => {
  const { t } = useTranslation('suppliers');
  const context = useStoreContext();
  const form = useForm({ defaultValues: getSupplierFormValues(initialFields) });
  const createSupplier = async values =>
    onCreate(await saveSupplier(context, readSupplierFormValues(values)));
  return (
    <FormSheet
      title={t('add')}
      form={form}
      submitLabel={t('save')}
      onSubmit={createSupplier}
      onClose={onClose}
    >
      <SupplierFields />
    </FormSheet>
  );
};

/**
 * Finds or creates a supplier, and passes the row to `onSelect`. `suggestion` holds the `name` and
 * `gstin` that a bill printed. Open while mounted.
 */
export const SupplierPickerSheet = ({ title, suggestion, onSelect, onClose }) => {
  const { t } = useTranslation('suppliers');
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const suppliers = usePagedQuery(
    (database, page) => listSuppliers(database, { query: searchText, ...page }),
    [searchText]
  );
  const name = searchText.trim() || suggestion?.name;

  if (isCreating) {
    return (
      <NewSupplierSheet
        initialFields={{ ...suggestion, name }}
        onCreate={onSelect}
        onClose={() => setIsCreating(false)}
      />
    );
  }

  const header = (
    <ListRow
      isAction
      title={name ? t('addNamed', { name }) : t('add')}
      onPress={() => setIsCreating(true)}
    />
  );

  return (
    <PickerSheet
      title={title ?? t('choose')}
      onClose={onClose}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      searchPlaceholder={t('search')}
      header={header}
      query={suppliers}
      empty={
        <EmptyState icon="truck-outline" title={t('empty.title')} message={t('empty.message')} />
      }
      renderItem={({ item: supplier }) => (
        <ListRow
          title={supplier.name}
          subtitle={joinDetails(supplier.area, supplier.phone)}
          onPress={() => onSelect(supplier)}
        />
      )}
    />
  );
};
