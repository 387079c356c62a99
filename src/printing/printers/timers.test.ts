import { createPrinterFixture } from '@test/printer-fixture';

import { withTimeout } from './timers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('while Android suspends JavaScript timers', () => {
  it('a Bluetooth job prints to its end', async () => {
    const { bluetooth, getPrinter, createJob } = createPrinterFixture();
    const writtenChunks: Uint8Array[] = [];
    jest.spyOn(bluetooth, 'connect').mockResolvedValue();
    jest.spyOn(bluetooth, 'read').mockResolvedValue(new Uint8Array());
    jest.spyOn(bluetooth, 'waitFor').mockResolvedValue();
    jest.spyOn(bluetooth, 'write').mockImplementation(async (_, bytes) => {
      writtenChunks.push(bytes);
    });
    const disconnect = jest.spyOn(bluetooth, 'disconnect');
    const job = createJob();

    await getPrinter().printJob(job);

    expect(Buffer.concat(writtenChunks).includes(Buffer.from(job.bytes))).toBe(true);
    expect(disconnect).toHaveBeenCalledTimes(1);
  });

  it('a timeout that became overdue does not expire on resume', async () => {
    let finishOperation = (_result: string): void => undefined;
    const result = withTimeout(new Promise((resolve) => (finishOperation = resolve)), 5_000);

    // On resume Android runs each overdue timer once.
    jest.runOnlyPendingTimers();
    finishOperation('printed');

    await expect(result).resolves.toBe('printed');
  });
});
