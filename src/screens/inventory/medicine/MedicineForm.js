import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveMedicine } from '../../../database/medicineEdits';
import { pickChangedFields } from '../../../database/rows';
import { MEDICINE_TEXT_LIMITS } from '../../../domain/medicines';
import { LOOSE_UNITS } from '../../../domain/quantity';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import {
  Button,
  FormChoiceField,
  FormFields,
  FormTextField,
  Screen,
  ScrollBody,
  SectionHeading,
  useToast,
} from '../../../widgets';
import { pickMedicineValues } from '../addStock/stockFormValues';
import {
  CatalogueFields,
  GstRateField,
  HasExpiryField,
  PackSizeField,
  PackUnitField,
  SupplierField,
} from '../fields/MedicineFields';
import { useConfirmDuplicateName } from '../fields/useConfirmDuplicateName';
import { listUnitOptions } from '../stockLabels';

import { BarcodeListFields } from './BarcodeListFields';

const PackFields = ({ batches }) => {
  const { t } = useTranslation('inventory');
  const [packUnit, looseUnit, unitsPerPack] = useWatch({
    name: ['packUnit', 'looseUnit', 'unitsPerPack'],
  });
  const hasOtherSize = batches.some(batch => batch.unitsPerPack !== unitsPerPack);
  return (
    <>
      <PackUnitField />
      <PackSizeField
        {...{ packUnit, looseUnit }}
        hint={t('form.packSizeHint')}
        warning={hasOtherSize ? t('form.packSizeWarning') : undefined}
      />
      {unitsPerPack > 1 && (
        <FormChoiceField
          name="looseUnit"
          label={t('fields.looseUnit')}
          options={listUnitOptions(LOOSE_UNITS)}
        />
      )}
    </>
  );
};

/** Edits `medicine`. It saves only the edited fields, so that other devices' edits are kept. */
export const MedicineForm = ({ medicine, barcodes: storedCodes }) => {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const context = useStoreContext();
  const { showToast } = useToast();
  const confirmDuplicateName = useConfirmDuplicateName();
  const [initialValues] = useState({
    id: medicine.id,
    ...pickMedicineValues(medicine),
    barcodes: storedCodes,
  });
  const form = useForm({ defaultValues: { ...initialValues, barcode: null } });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

  const [save, isSaving] = useFormSubmit(form, async ({ barcode, ...values }) => {
    const barcodes = barcode ? [...values.barcodes, barcode] : values.barcodes;
    const edit = pickChangedFields(initialValues, { ...values, barcodes });
    if (edit?.name && !(await confirmDuplicateName(edit))) {
      return;
    }
    if (edit) {
      await saveMedicine(context, edit);
      showToast(t('common:labels.saved'));
    }
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('medicine.edit')}
      footer={<Button label={t('form.save')} isBusy={isSaving} onPress={save} />}
    >
      <ScrollBody>
        <FormFields form={form}>
          <FormTextField
            name="name"
            label={t('fields.name')}
            maxLength={MEDICINE_TEXT_LIMITS.name}
            isRequired
          />
          <GstRateField />
          <CatalogueFields />
          <SupplierField
            name="preferredSupplierId"
            label={t('fields.preferredSupplier')}
            hint={t('form.supplierHint')}
          />
          <SectionHeading title={t('form.pack')} />
          <PackFields batches={medicine.batches} />
          <HasExpiryField />
          <SectionHeading title={t('form.barcodes')} />
          <BarcodeListFields medicineId={medicine.id} />
        </FormFields>
      </ScrollBody>
    </Screen>
  );
};
