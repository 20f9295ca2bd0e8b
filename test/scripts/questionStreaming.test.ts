import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

const SCRIPT_ARGUMENTS = ['--import', 'tsx', 'scripts/questions.ts', '--game', 'digitSpan'];

test('prints more questions than its heap can hold', () => {
  // Each question is one digit longer than the last; 1,500 have over a million frames in total.
  const { status } = spawnSync(
    process.execPath,
    ['--max-old-space-size=64', ...SCRIPT_ARGUMENTS, '--count', '1500'],
    { stdio: 'ignore' },
  );

  expect(status).toBe(0);
});

test('exits without an error when the reader closes the pipe', async () => {
  const script = spawn(process.execPath, [...SCRIPT_ARGUMENTS, '--count', '1500']);
  script.stdout.once('data', () => script.stdout.destroy());

  const [stderr, [status]] = await Promise.all([text(script.stderr), once(script, 'exit')]);

  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
});
