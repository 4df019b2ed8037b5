import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { addStock } from '../../database/stockEntries';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { formatQuantity } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { Button, FieldRow, FormFields, Screen, ScrollBody, useToast } from '../../widgets';

import { ChosenMedicine, NewMedicineFields } from './addStock/MedicineChoice';
import { StockFields } from './addStock/StockFields';
import { createStockEntry, getEnteredUnits } from './addStock/stockFormValues';
import { useStockForm } from './addStock/useStockForm';
import { useConfirmDuplicateName } from './fields/useConfirmDuplicateName';
import { useConfirmPastExpiry } from './fields/useConfirmPastExpiry';

/** Adds one batch, for a stored medicine or a new one. */
export const AddStockScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation('inventory');
  const context = useStoreContext();
  const { showToast } = useToast();
  const confirmDuplicateName = useConfirmDuplicateName();
  const confirmPastExpiry = useConfirmPastExpiry();
  const { form, medicine, uncertainFields, ...actions } = useStockForm(params);
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);
  const [chooseMedicine] = useAsyncAction(actions.chooseMedicine);
  const [entryIndex, startNextEntry] = useReducer(index => index + 1, 0);

  const saveEntry = async (values, { hasNextEntry }) => {
    const isConfirmed =
      (medicine !== null || (await confirmDuplicateName({ name: values.name }))) &&
      (await confirmPastExpiry(values.expiry));
    if (!isConfirmed) {
      return;
    }
    const entry = createStockEntry(values, medicine);
    const { medicineId } = await addStock(context, entry);
    const quantity = formatQuantity(entry.quantity, getEnteredUnits(values, medicine));
    showToast(t('addStock.saved', { quantity, name: values.name }));
    if (hasNextEntry) {
      actions.clearForm();
      startNextEntry();
      return;
    }
    allowLeave();
    if (params.isForBill) {
      navigation.popTo(RouteName.NEW_BILL, { addedMedicineId: medicineId }, { merge: true });
    } else {
      navigation.goBack();
    }
  };
  const [save, isSaving] = useAsyncAction((options = {}) =>
    form.handleSubmit(values => saveEntry(values, options))()
  );

  const getScanProps = field =>
    uncertainFields.includes(field)
      ? {
          isHighlighted: true,
          warning: t('warnings.checkPack'),
          onChange: () => actions.markChecked(field),
        }
      : {};
  const openScanner = mode => navigation.navigate(RouteName.SCAN_FOR_STOCK, { mode });

  return (
    <Screen
      title={t('addStock.title')}
      footer={
        <FieldRow>
          {!params.isForBill && (
            <Button
              variant="outline"
              label={t('addStock.saveAndNext')}
              onPress={() => save({ hasNextEntry: true })}
            />
          )}
          <Button
            label={t(params.isForBill ? 'addStock.saveForBill' : 'addStock.save')}
            isBusy={isSaving}
            onPress={save}
          />
        </FieldRow>
      }
    >
      <ScrollBody key={entryIndex}>
        <FieldRow>
          <Button
            isCompact
            variant="outline"
            icon="text-recognition"
            label={t('addStock.scanPack')}
            onPress={() => openScanner('pack')}
          />
          <Button
            isCompact
            variant="outline"
            icon="barcode-scan"
            label={t('addStock.scanBarcode')}
            onPress={() => openScanner('barcode')}
          />
        </FieldRow>
        <FormFields form={form}>
          {medicine ? (
            <ChosenMedicine medicine={medicine} onClear={actions.clearMedicine} />
          ) : (
            <NewMedicineFields scanProps={getScanProps('name')} onChoose={chooseMedicine} />
          )}
          <StockFields medicine={medicine} getScanProps={getScanProps} />
        </FormFields>
      </ScrollBody>
    </Screen>
  );
};
