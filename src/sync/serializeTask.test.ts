import { serializeTask } from './serializeTask';

it('merges the calls made during a run into one following run', async () => {
  const events = [];
  const run = serializeTask(async () => {
    events.push('start');
    await new Promise((resolve) => setImmediate(resolve));
    events.push('end');
  });
  const firstRun = run();
  await Promise.resolve();

  await Promise.all([firstRun, run(), run()]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('runs again after a run has failed', async () => {
  const run = serializeTask(jest.fn().mockRejectedValueOnce(new Error('failed')));
  await expect(run()).rejects.toThrow('failed');

  await expect(run()).resolves.toBeUndefined();
});
