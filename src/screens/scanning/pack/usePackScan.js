import { useState } from 'react';

import { identifyPack } from '../../../database/scanLookup';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useToday } from '../../../hooks/useToday';
import { chooseMostDetailedPayload, getBarcodeKey, parseBarcode } from '../../../scanning/barcode';
import { mergePackFrames } from '../../../scanning/pack/mergeFrames';
import { PACK_FIELDS, parsePackText } from '../../../scanning/pack/parsePackText';
import { useServices } from '../../../services';
import { useStableHandler } from '../camera/useStableHandler';

const MAX_FRAME_COUNT = 120;
const EMPTY_SCAN = { frames: [], payload: null };

const hasAnyField = pack => PACK_FIELDS.some(field => pack[field] !== null);

/** A second GTIN means another pack; any other code is a second code on the same pack. */
const addCodes = (scan, payloads) => {
  const newPayload = chooseMostDetailedPayload(payloads);
  const [gtin, newGtin] = [scan.payload ?? '', newPayload].map(
    payload => parseBarcode(payload).gtin
  );
  if (gtin && newGtin && gtin !== newGtin) {
    return { frames: [], payload: newPayload };
  }
  const payload = chooseMostDetailedPayload([scan.payload, newPayload].filter(Boolean));
  return payload === scan.payload ? scan : { ...scan, payload };
};

/**
 * Merges the camera's frames into one pack and matches it to the store's records.
 *
 * @returns {{scannedPack: object|null, error: Error|null, onCodes: Function, onText: Function,
 *   reset: Function}} `scannedPack` is null until something is read.
 */
export const usePackScan = () => {
  const today = useToday();
  const { haptics } = useServices();
  const [scan, setScan] = useState(EMPTY_SCAN);

  const onCodes = useStableHandler(payloads => {
    if (payloads.length > 0) {
      setScan(current => addCodes(current, payloads));
    }
  });
  const onText = useStableHandler(scanResult => {
    const frame = parsePackText(scanResult);
    if (hasAnyField(frame)) {
      setScan(current => ({
        ...current,
        frames: [...current.frames, frame].slice(-MAX_FRAME_COUNT),
      }));
    }
    if (frame.expiry && scan.frames.every(earlierFrame => !earlierFrame.expiry)) {
      haptics.signalSuccess();
    }
  });

  const { payload } = scan;
  // Most frames leave the merged pack as it was, and then need no query.
  const packJson = JSON.stringify(mergePackFrames(scan.frames, parseBarcode(payload ?? '')));
  const { data, error } = useLiveQuery(
    async database => {
      const { nameCandidates, ...pack } = await identifyPack(database, {
        pack: JSON.parse(packJson),
        payload,
        today,
      });
      return hasAnyField(pack) || payload
        ? { ...pack, barcode: payload && getBarcodeKey(payload) }
        : null;
    },
    [packJson, payload, today]
  );

  return {
    scannedPack: scan === EMPTY_SCAN ? null : (data ?? null),
    error,
    onCodes,
    onText,
    reset: () => setScan(EMPTY_SCAN),
  };
};
