import { addStock } from '../../../src/database/stockEntries';
import { RouteName } from '../../../src/navigation/routeNames';
import { createScanResult } from '../../standIns/scanResults';
import { CAMERA_SAMPLES } from '../../standIns/scanSamples';

const TWO_PRICE_CODE = '2009999999997';

const addTwoPrices = async context => {
  const addBatch = (medicine, batchNo, mrpPaise) =>
    addStock(context, {
      medicine,
      batch: { batchNo, expiry: '2035-03-31', mrpPaise },
      quantity: 60,
      barcode: TWO_PRICE_CODE,
    });
  const { medicineId } = await addBatch(
    {
      name: 'Zincorin Tablet',
      gstRate: 5,
      unitsPerPack: 15,
      packUnit: 'strip',
      looseUnit: 'tablet',
    },
    'ZN2611',
    10500
  );
  await addBatch({ id: medicineId }, 'ZN2702', 11550);
};

export const scenes = [
  {
    name: 'barcode',
    start: 'owner',
    arrange: addTwoPrices,
    async run({ press, waitForText, controls, capture }) {
      await press('New Bill');
      await press('Scan barcode');
      await waitForText('Hold the code inside the frame');
      await capture('idle');
      await controls.update(CAMERA_SAMPLES['A known barcode']);
      await waitForText('Done · 1 item');
      await capture('added');
      await controls.update(CAMERA_SAMPLES['A new barcode']);
      await waitForText('New barcode');
      await capture('unknown');
      await controls.update({ cameraCodes: [TWO_PRICE_CODE] });
      await waitForText('The batches in stock differ in MRP');
    },
  },
  {
    name: 'pack',
    start: 'owner',
    async run({ press, waitForText, navigate, controls, capture }) {
      await navigate(RouteName.ADD_STOCK);
      await navigate(RouteName.SCAN_FOR_STOCK, { mode: 'pack' });
      await waitForText("Couldn't read");
      await capture('unreadable');
      await controls.update({
        cameraText: createScanResult(['B.No. PC26O9', 'EXP. 02/2031', 'M.R.P.Rs. 33.60']),
      });
      await waitForText('Now show the name');
      await capture('partial');
      await controls.update(CAMERA_SAMPLES['The front of a pack']);
      await waitForText('Paracetamol 650 Tablet');
      await capture('complete');
      await press('Use details');
      await waitForText('Check on the pack');
    },
  },
  {
    name: 'bill',
    start: 'owner',
    async run({ press, waitForText, controls, capture }) {
      await press('Scan Bill');
      await waitForText('Lay the bill flat');
      await capture('idle');
      await press('Take a photo of the page');
      await waitForText('Page 1');
      await capture('page');
      await controls.update({ photoText: { lines: [] } });
      await press('Take a photo of the page');
      await waitForText("Couldn't read");
      await capture('unreadable');
      await press('Check 3 lines');
      await waitForText('Is it 3?');
    },
  },
  {
    name: 'denied',
    start: 'owner',
    controls: { cameraPermission: 'blocked' },
    async run({ press, waitForText }) {
      await press('Scan Bill');
      await waitForText('Scanning needs the camera');
    },
  },
];
