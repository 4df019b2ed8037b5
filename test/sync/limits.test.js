import { cancelBill } from '../../src/database/billCancellation';
import { saveCustomer } from '../../src/database/customers';
import { saveSaleReturn } from '../../src/database/saleReturns';
import { MAX_CART_LINES } from '../../src/domain/cart';
import { MAX_AMOUNT_PAISE } from '../../src/domain/money';
import { MAX_QUANTITY, MAX_UNITS_PER_PACK } from '../../src/domain/quantity';
import { listUnsentChanges } from '../../src/sync/failedChanges';
import { sellBatches } from '../support/billing';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';

import { createStockedStore } from './stockedStore';

const LONGEST_NAME = 'द'.repeat(200);
const LONGEST_NOTE = 'द'.repeat(500);

const server = setUpTestServer();

test.each([
  ['a 100% discount', {}, [{ discountBasisPoints: 10000 }], {}],
  ['an amount off that leaves nothing', {}, [{}], { billDiscountPaise: 11200 }],
  ['a total that rounds to zero', { mrpPaise: 49 }, [{}], {}],
  ['a zero total on credit', { mrpPaise: 1 }, [{}], { paymentMode: 'credit' }],
  ['the largest amount', { mrpPaise: MAX_AMOUNT_PAISE }, [{}], { paymentMode: 'credit' }],
  [
    'the largest quantity',
    { quantity: MAX_QUANTITY, unitsPerPack: MAX_UNITS_PER_PACK },
    [{ quantity: MAX_QUANTITY }],
    {},
  ],
  [
    'the largest change',
    {},
    [{}],
    { receivedTenders: [{ mode: 'cash', amountPaise: MAX_AMOUNT_PAISE }] },
  ],
  ['the most lines', { quantity: MAX_CART_LINES }, Array(MAX_CART_LINES).fill({}), {}],
  ['the longest name, without a batch number', { name: LONGEST_NAME, batchNo: '' }, [{}], {}],
])(
  'the server accepts a bill with %s, its return and its cancellation',
  async (description, stockFields, lines, cartFields) => {
    const { first } = await createStockedStore(server);
    const { context } = first;
    const { batchId } = await addTestStock(context, { name: 'Zinc Tablet', ...stockFields });
    const customerId = await saveCustomer(context, { name: LONGEST_NAME, address: LONGEST_NOTE });
    const items = lines.map(line => ({ batchId, ...line }));
    const billId = await sellBatches(context, items, { customerId, ...cartFields });
    const returnItems = [{ position: 0, quantity: 1, isRestocked: true }];
    await saveSaleReturn(context, { billId, items: returnItems, reason: LONGEST_NOTE });
    await cancelBill(context, { billId, reason: LONGEST_NOTE });

    await first.synchronize();

    expect(await listUnsentChanges(first.database)).toEqual([]);
  }
);
