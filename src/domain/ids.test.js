import { validate, version } from 'uuid';

import { createId } from './ids';

afterEach(() => jest.useRealTimers());

test('creates a version 7 UUID', () => {
  const id = createId();

  expect([validate(id), version(id)]).toEqual([true, 7]);
});

test('creates distinct ascending ids while the clock steps in both directions', () => {
  jest.useFakeTimers();
  const ids = [0, 1, 1500, -60_000, 999, 120_000].flatMap(stepMs => {
    jest.setSystemTime(Date.now() + stepMs);
    return Array.from({ length: 500 }, createId);
  });

  expect([...new Set(ids)].sort()).toEqual(ids);
});

test('creates different ids on two devices at the same instant', () => {
  jest.useFakeTimers();
  const ids = [];
  const createIdOnNewDevice = () =>
    jest.isolateModules(() => ids.push(require('./ids').createId()));
  createIdOnNewDevice();
  createIdOnNewDevice();

  expect(ids[0]).not.toBe(ids[1]);
});
