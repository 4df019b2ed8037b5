import { createTestContext } from '../../test/support/testContext';
import { saveShortage } from './shortages';

test('noting an item twice in any case keeps one shortage', async () => {
  const context = await createTestContext();

  await saveShortage(context, { name: 'Zincovit Syrup ' });
  await saveShortage(context, { name: 'zincovit syrup' });

  expect(await context.database.all('SELECT name FROM shortages')).toEqual([
    { name: 'Zincovit Syrup' },
  ]);
});
