import { useTranslation } from 'react-i18next';

import { listBarcodes } from '../../database/barcodes';
import { getStockedMedicine } from '../../database/medicines';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useToday';
import { QueryView, Screen } from '../../widgets';

import { MedicineForm } from './medicine/MedicineForm';

export const MedicineFormScreen = ({ route }) => {
  const { medicineId } = route.params;
  const { t } = useTranslation('inventory');
  const today = useToday();
  const query = useLiveQuery(
    async database => {
      const medicine = await getStockedMedicine(database, { medicineId, today });
      const barcodes = await listBarcodes(database, { medicineId });
      return medicine && { medicine, barcodes: barcodes.map(({ code }) => code) };
    },
    [medicineId, today]
  );

  return query.data ? (
    <MedicineForm {...query.data} />
  ) : (
    <Screen title={t('medicine.edit')}>
      <QueryView query={query} />
    </Screen>
  );
};
