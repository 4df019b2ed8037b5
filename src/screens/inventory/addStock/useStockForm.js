import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getLatestBatchRow } from '../../../database/batches';
import { getRow } from '../../../database/rows';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useToast } from '../../../widgets';

import {
  createBlankValues,
  createNewMedicineValues,
  guessUnits,
  pickMedicineValues,
  pickScannedValues,
} from './stockFormValues';

/**
 * The state of Add Stock: its `form`, and the stored `medicine` that the stock is for, which is
 * null for a new one. It applies the route's `medicineId` and each `scannedPack`.
 */
export const useStockForm = ({ medicineId, name, barcode, scannedPack }) => {
  const { database } = useStoreContext();
  const { showError } = useToast();
  const form = useForm({ defaultValues: createBlankValues({ name, barcode }) });
  const [medicine, setMedicine] = useState(null);
  const [uncertainFields, setUncertainFields] = useState([]);
  // Prices copied from the last batch, which must not carry over to another medicine.
  const [prefilledValues, setPrefilledValues] = useState({});

  const setValues = (values, { isEdit = true } = {}) =>
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: isEdit });

  const getEnteredPrices = () =>
    Object.fromEntries(
      ['mrpPaise', 'purchaseRatePaise'].map(field => {
        const value = form.getValues(field);
        return [field, value === prefilledValues[field] ? null : value];
      })
    );

  const chooseMedicine = async (id, options) => {
    const row = await getRow(database, 'medicines', id);
    if (row === null) {
      return null;
    }
    const latestBatch = await getLatestBatchRow(database, { medicineId: id });
    const enteredPrices = getEnteredPrices();
    const latestPrices = Object.fromEntries(
      Object.keys(enteredPrices)
        .filter(field => enteredPrices[field] === null)
        .map(field => [field, latestBatch?.[field] ?? null])
    );
    setValues({ ...pickMedicineValues(row), ...latestPrices }, options);
    setPrefilledValues(latestPrices);
    setMedicine(row);
    return row;
  };

  const clearMedicine = () => {
    setValues({ ...createNewMedicineValues(null), ...getEnteredPrices() });
    setPrefilledValues({});
    setMedicine(null);
  };

  const clearForm = () => {
    form.reset({ ...createBlankValues(), supplierId: form.getValues('supplierId') });
    setUncertainFields([]);
    setPrefilledValues({});
    setMedicine(null);
  };

  const applyMedicineId = useEffectEvent(id =>
    chooseMedicine(id, { isEdit: false }).catch(showError)
  );
  useEffect(() => {
    if (medicineId) {
      applyMedicineId(medicineId);
    }
  }, [medicineId]);

  const applyScan = useEffectEvent(async pack => {
    try {
      const scannedMedicine = pack.medicineId ? await chooseMedicine(pack.medicineId) : medicine;
      const values = pickScannedValues(pack, scannedMedicine);
      setValues({ ...(values.name && guessUnits(values.name)), ...values });
      setUncertainFields(fields => [
        ...fields.filter(field => !(field in values)),
        ...(pack.lowConfidenceFields ?? []).filter(field => field in values),
      ]);
    } catch (error) {
      showError(error);
    }
  });
  useEffect(() => {
    if (scannedPack) {
      applyScan(scannedPack);
    }
  }, [scannedPack]);

  const markChecked = field =>
    setUncertainFields(fields => fields.filter(other => other !== field));

  return { form, medicine, uncertainFields, markChecked, chooseMedicine, clearMedicine, clearForm };
};
