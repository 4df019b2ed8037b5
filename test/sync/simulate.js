// Usage: [SEED=1] [OPERATION_COUNT=600] npm run test:sync [-- --seeds COUNT]
import { parseArgs } from 'node:util';

import { createTemporaryServer } from '../../dev/server/temporaryServer';

import { runSimulation } from './simulation';

const DEFAULT_OPERATION_COUNT = 600;

// Short enough for access tokens to expire during a run.
const ACCESS_TOKEN_SECONDS = '5';

const parseCount = (name, text) => {
  if (!/^\d+$/.test(text)) {
    throw new Error(`${name} must be a whole number, not "${text}"`);
  }
  return Number(text);
};

const runSeeds = async () => {
  const { values } = parseArgs({ options: { seeds: { type: 'string', default: '1' } } });
  const { SEED = '1', OPERATION_COUNT = `${DEFAULT_OPERATION_COUNT}` } = process.env;
  const firstSeed = parseCount('SEED', SEED);
  const seedCount = parseCount('--seeds', values.seeds);
  const operationCount = parseCount('OPERATION_COUNT', OPERATION_COUNT);

  const server = createTemporaryServer({ ACCESS_TOKEN_SECONDS });
  try {
    await server.initialize();
    for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
      console.log(`Seed ${seed}: running ${operationCount} operations`);
      const changeCount = await runSimulation(server, { seed, operationCount });
      console.log(`Seed ${seed}: the invariants hold over ${changeCount} saved changes`);
    }
  } finally {
    await server.dispose();
  }
};

runSeeds().catch(error => {
  console.error(
    error.isAxiosError ? `${error.stack}\n${JSON.stringify(error.response?.data)}` : error
  );
  process.exitCode = 1;
});
