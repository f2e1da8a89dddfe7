import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from 'vitest';

/** A browser has no caliper, so this check runs the phone's own code under jest, with a simulated one. */
export async function caliperReading() {
  const args = ['jest', 'app/timber/caliper', '--testNamePattern', 'acceptance check 6', '--json'];
  const { stdout } = await promisify(execFile)('npx', args, { cwd: new URL('../../../mobile', import.meta.url) });
  expect(JSON.parse(stdout)).toMatchObject({ numPassedTests: 2, numFailedTests: 0 });
}
