import { createScanResult } from './scanResults';

/** The fixed lines that the stand-in recogniser reads. The second quantity is misread: it is 3. */
export const SAMPLE_BILL = createScanResult([
  'LOTUS DISTRIBUTORS                          Invoice No. : LD-26-4471',
  'GSTIN : 27ABCDE1234F1Z0                     Date : 09-01-2027',
  '',
  'Product                  Pack  Batch   Exp    Qty     MRP    Rate  GST  Amount',
  "Amlodipine 5 Tablet      15'S  AM2611  03/31  10+1  25.45   19.39    5  193.90",
  "Pantoprazole 40 Tablet   15'S  PN1140  02/31     8 155.00  118.10    5  354.30",
  'Cleara Face Wash         60ML  FW1300  10/30     1 573.00  388.47   18  388.47',
  '',
  '                                            GRAND TOTAL                1034.00',
]);

const NO_TEXT = createScanResult([]);

/** What the live camera can be pointed at, as changes to `controls`. They fit the demo store. */
export const CAMERA_SAMPLES = {
  Nothing: { cameraCodes: [], cameraText: NO_TEXT },
  'A known barcode': { cameraCodes: ['2000000000015'], cameraText: NO_TEXT },
  'A new barcode': { cameraCodes: ['8901234567890'], cameraText: NO_TEXT },
  'The front of a pack': { cameraCodes: [], cameraText: createScanResult(['Paracetamol 650']) },
  'The back of a pack': {
    cameraCodes: [],
    cameraText: createScanResult([
      'B.No. PC24I7',
      'MFG. 03/2026',
      'EXP. 02/2031',
      'M.R.P.Rs. 33.60 PER 15 TABS.',
    ]),
  },
};
