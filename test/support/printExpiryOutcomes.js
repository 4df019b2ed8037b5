// A process reads its time zone once, so expiryTimeZones.test.js runs this script in each zone.
import { formatExpiry, parseExpiryInput } from '../../src/localization';

import { sellBatches } from './billing';
import { addTestStock } from './stockFixtures';
import { createTestContext } from './testContext';

const printExpiryOutcomes = async () => {
  const context = await createTestContext();
  const expiry = parseExpiryInput('02/2028');
  const { batchId } = await addTestStock(context, { expiry });
  const sellBatchAt = time => {
    context.clock.setTime(Date.parse(time));
    return sellBatches(context, [{ batchId }]).then(
      () => 'sold',
      error => error.code
    );
  };
  const outcomes = {
    expiry,
    expiryText: formatExpiry(expiry),
    lastMinute: await sellBatchAt('2028-02-29T23:59:00+05:30'),
    nextMinute: await sellBatchAt('2028-03-01T00:00:00+05:30'),
  };
  console.log(JSON.stringify(outcomes));
};

printExpiryOutcomes();
