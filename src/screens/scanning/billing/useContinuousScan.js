import { useRef, useState } from 'react';

import { findMedicineByBarcode } from '../../../database/barcodes';
import { groupItems } from '../../../domain/collections';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { chooseMostDetailedPayload, getBarcodeKey, parseBarcode } from '../../../scanning/barcode';
import { createRepeatFilter } from '../../../scanning/repeatFilter';
import { useServices } from '../../../services';
import { useStableHandler } from '../camera/useStableHandler';

const createScan = payloads => {
  const payload = chooseMostDetailedPayload(payloads);
  return { ...parseBarcode(payload), barcode: getBarcodeKey(payload) };
};

/** Returns the camera's `onCodes`, which sells each pack through `sale` once per appearance. */
export const useContinuousScan = sale => {
  const { database } = useStoreContext();
  const { clock } = useServices();
  const [filterNewKeys] = useState(createRepeatFilter);
  const queueRef = useRef(Promise.resolve());

  const sellFrame = useStableHandler(async (payloads, newKeys) => {
    const medicines = await Promise.all(
      payloads.map(payload => findMedicineByBarcode(database, payload))
    );
    const codes = payloads.map((payload, index) => ({ payload, medicine: medicines[index] }));
    const knownCodes = codes.filter(code => code.medicine);
    // A pack often carries a verification QR beside its barcode, which is no unknown item.
    if (knownCodes.length === 0) {
      sale.reportUnknown(createScan(payloads));
    }
    for (const group of groupItems(knownCodes, code => code.medicine.id).values()) {
      if (group.every(code => newKeys.includes(getBarcodeKey(code.payload)))) {
        await sale.sellMedicine(group[0].medicine, createScan(group.map(code => code.payload)));
      }
    }
  });

  return useStableHandler(payloads => {
    const newKeys = filterNewKeys(payloads.map(getBarcodeKey), clock.now());
    if (newKeys.length > 0 && !sale.question) {
      queueRef.current = queueRef.current
        .then(() => sellFrame(payloads, newKeys))
        .catch(sale.reportError);
    }
  });
};
