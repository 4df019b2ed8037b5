import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listBarcodes } from '../../../database/barcodes';
import { listEmptiedBatches } from '../../../database/batches';
import { setMedicineArchived } from '../../../database/medicineEdits';
import { getStockedMedicine } from '../../../database/medicines';
import { getRow } from '../../../database/rows';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useToday } from '../../../hooks/useToday';
import { formatExpiry, formatMoney, formatQuantity } from '../../../localization';
import { RouteName } from '../../../navigation/routeNames';
import {
  ActionMenu,
  Banner,
  Button,
  QueryView,
  Screen,
  ScrollBody,
  SummaryPanel,
  useConfirm,
} from '../../../widgets';
import { formatStock, getMedicineTags } from '../stockLabels';
import { useAlertDate } from '../useAlertDate';

import { MedicineBatches } from './MedicineBatches';
import { MedicineDetails } from './MedicineDetails';

const NO_VALUE = '–';

const getMedicineDetail = async (database, { medicineId, today }) => {
  const medicine = await getStockedMedicine(database, { medicineId, today });
  return (
    medicine && {
      medicine,
      emptiedBatches: await listEmptiedBatches(database, { medicine, today }),
      barcodes: await listBarcodes(database, { medicineId }),
      supplier: await getRow(database, 'suppliers', medicine.preferredSupplierId),
    }
  );
};

/** One medicine: its stock, its batches and its catalogue fields. */
export const MedicinePane = ({ medicineId }) => {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const context = useStoreContext();
  const confirm = useConfirm();
  const today = useToday();
  const alertDate = useAlertDate();
  const query = useLiveQuery(
    database => getMedicineDetail(database, { medicineId, today }),
    [medicineId, today]
  );
  const medicine = query.data?.medicine;
  const isArchived = Boolean(medicine?.archivedAt);

  const openForm = () => navigation.navigate(RouteName.MEDICINE_FORM, { medicineId });
  const [restore] = useAsyncAction(() =>
    setMedicineArchived(context, { medicineId, isArchived: false })
  );
  const [archive] = useAsyncAction(async () => {
    const quantity = medicine.quantity + medicine.expiredQuantity;
    const isConfirmed = await confirm({
      title: t('medicine.archiveTitle', { name: medicine.name }),
      message: t(quantity > 0 ? 'medicine.archiveWithStock' : 'medicine.archiveMessage', {
        quantity: formatQuantity(quantity, medicine),
      }),
      confirmLabel: t('common:actions.archive'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setMedicineArchived(context, { medicineId, isArchived: true });
    }
  });

  return (
    <Screen
      title={medicine?.name ?? t('medicine.title')}
      subtitle={medicine?.manufacturer}
      hasSyncStatus={false}
      actions={
        medicine && (
          <ActionMenu
            title={medicine.name}
            actions={[
              { label: t('medicine.edit'), icon: 'pencil-outline', onPress: openForm },
              !isArchived && {
                label: t('common:actions.archive'),
                icon: 'archive-outline',
                isDestructive: true,
                onPress: archive,
              },
            ]}
          />
        )
      }
      footer={
        medicine && (
          <Button
            icon="plus"
            label={t('medicine.addBatch')}
            onPress={() => navigation.navigate(RouteName.ADD_STOCK, { medicineId })}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ emptiedBatches, barcodes, supplier }) => (
          <ScrollBody>
            {isArchived && (
              <Banner
                tone="neutral"
                icon="archive-outline"
                message={t('medicine.archivedNotice')}
                actionLabel={t('common:actions.restore')}
                onAction={restore}
              />
            )}
            {medicine.gstRate === null && (
              <Banner
                message={t('medicine.missingRate')}
                actionLabel={t('notices.setRate')}
                onAction={openForm}
              />
            )}
            <SummaryPanel
              label={t('medicine.inStock')}
              value={formatStock(medicine.quantity, medicine)}
              tags={isArchived ? [] : Object.values(getMedicineTags(medicine, alertDate))}
              figures={[
                {
                  label: t('common:labels.mrp'),
                  value: medicine.mrpPaise === null ? NO_VALUE : formatMoney(medicine.mrpPaise),
                },
                {
                  label: t('medicine.nextExpiry'),
                  value:
                    medicine.quantity > 0 && medicine.expiry
                      ? formatExpiry(medicine.expiry)
                      : NO_VALUE,
                },
                { label: t('fields.rack'), value: medicine.rack ?? NO_VALUE },
              ]}
            />
            <MedicineBatches
              {...{ medicine, emptiedBatches, alertDate }}
              onSelect={batch => navigation.navigate(RouteName.BATCH, { batchId: batch.id })}
            />
            <MedicineDetails
              {...{ medicine, barcodes }}
              supplierName={supplier?.name}
              onEdit={openForm}
            />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};
