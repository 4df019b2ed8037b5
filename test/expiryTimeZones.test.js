import { execFileSync } from 'node:child_process';
import path from 'node:path';

const ARGUMENTS = ['-r', './dev/register.js', 'test/support/printExpiryOutcomes.js'];

test.each(['UTC', 'Asia/Kolkata', 'America/Los_Angeles'])(
  'on a device in %s, expiry 02/2028 sells until midnight in India on 29 February',
  timeZone => {
    const output = execFileSync(process.execPath, ARGUMENTS, {
      cwd: path.dirname(__dirname),
      env: { ...process.env, TZ: timeZone },
    });

    expect(JSON.parse(output)).toEqual({
      expiry: '2028-02-29',
      expiryText: '02/28',
      lastMinute: 'sold',
      nextMinute: 'billing:errors.expiredBatch',
    });
  }
);
