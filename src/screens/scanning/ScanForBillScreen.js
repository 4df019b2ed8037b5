import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { RouteName } from '../../navigation/routeNames';
import { MedicinePickerSheet } from '../inventory/MedicinePickerSheet';
import { BatchQuestionSheet } from './billing/BatchQuestionSheet';
import { BarcodeForBill, PackForBill } from './billing/BillScanners';
import { OutcomeNotice } from './billing/OutcomeNotice';
import { useScanSale } from './billing/useScanSale';

const UNREAD_PACK = {
  name: null,
  batchNo: null,
  expiry: null,
  mrpPaise: null,
  unitsPerPack: null,
  barcode: null,
  medicineId: null,
  lowConfidenceFields: [],
};

/** Adds barcodes or packs to the open bill until the user goes back to it. */
export const ScanForBillScreen = ({ navigation, route }) => {
  const { t } = useTranslation('scanning');
  const sale = useScanSale();
  const { outcome, question } = sale;
  const [selectMedicine] = useAsyncAction(medicine => sale.linkAndSell(medicine, question.scan), {
    onError: sale.reportError,
  });
  const [selectBatch] = useAsyncAction(batch =>
    sale.sellBatch(question.medicine, batch, question.scan)
  );

  const openAddStock = scan => {
    sale.closeQuestion();
    navigation.replace(RouteName.ADD_STOCK, {
      scannedPack: { ...UNREAD_PACK, ...scan },
      isForBill: true,
    });
  };

  const Scanner = route.params?.mode === 'pack' ? PackForBill : BarcodeForBill;
  return (
    <>
      <Scanner
        sale={sale}
        notice={
          outcome && (
            <OutcomeNotice
              outcome={outcome}
              onLink={sale.askForMedicine}
              onAddStock={openAddStock}
            />
          )
        }
        onClose={() => navigation.goBack()}
      />
      {question?.type === 'medicine' && (
        <MedicinePickerSheet
          title={t('sale.whichMedicine')}
          initialQuery={question.scan.name}
          onSelect={selectMedicine}
          onCreate={name => openAddStock({ ...question.scan, name })}
          onClose={sale.closeQuestion}
        />
      )}
      {question?.type === 'batch' && (
        <BatchQuestionSheet
          question={question}
          onSelect={selectBatch}
          onAddStock={() => openAddStock({ ...question.scan, medicineId: question.medicine.id })}
          onClose={sale.closeQuestion}
        />
      )}
    </>
  );
};
