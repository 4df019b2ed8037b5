import { createRepeatFilter, REPEAT_TIMEOUT_MS } from './repeatFilter';

test('a code that stays in view passes once', () => {
  const filterNewCodes = createRepeatFilter();
  expect([0, 1000, 2000, 3000].flatMap(now => filterNewCodes(['A'], now))).toEqual(['A']);
});

test('a code passes again after it has left the view', () => {
  const filterNewCodes = createRepeatFilter();
  expect([0, REPEAT_TIMEOUT_MS + 1].flatMap(now => filterNewCodes(['A'], now))).toEqual(['A', 'A']);
});
