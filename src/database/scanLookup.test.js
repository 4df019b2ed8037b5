import { createScanResult } from '../../dev/standIns/scanResults';
import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { parsePackText } from '../scanning/pack/parsePackText';
import { identifyPack } from './scanLookup';

const identifyText = async (textLines, payload) => {
  const context = await createTestContext();
  await addTestStock(context, { name: 'Feveron 500 Tablet', batchNo: 'FV1100' });
  await addTestStock(context, {
    name: 'Feveron 650 Tablet',
    batchNo: 'FV-2017',
    expiry: '2028-02-29',
    barcode: '8901234567890',
  });
  return identifyPack(context.database, {
    pack: parsePackText(createScanResult(textLines)),
    payload,
    today: '2027-01-11',
  });
};

test('a misread name finds its medicine', async () => {
  expect((await identifyText(['FEVER0N 65O'])).name).toBe('Feveron 650 Tablet');
});

test('a misread batch number and the expiry find the medicine of a cut strip', async () => {
  expect(await identifyText(['B.No. FV2OI7', 'EXP. 02/2028'])).toMatchObject({
    name: 'Feveron 650 Tablet',
    batchNo: 'FV-2017',
  });
});

test('a linked code finds its medicine without any text', async () => {
  expect((await identifyText([], '8901234567890')).name).toBe('Feveron 650 Tablet');
});

test('an unknown pack keeps what was read', async () => {
  expect(await identifyText(['Cofril Syrup', 'B.No. CS118A'])).toMatchObject({
    medicineId: null,
    name: 'Cofril Syrup',
    batchNo: 'CS118A',
  });
});
