import { screenPrinter } from '@/printing/screen-printer';
import { createPrinterFixture, runUntilSettled } from '@test/printer-fixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('getPrinter', () => {
  it.each([{ printerType: 'none' }, { printerAddress: null }] as const)(
    'returns the screen printer for %o',
    (settings) => {
      expect(createPrinterFixture(settings).getPrinter()).toBe(screenPrinter);
    },
  );

  it('closes the connection of a replaced printer once its job has printed', async () => {
    const { bluetooth, settings, getPrinter, createJob, getJobs, getIntactJob } =
      createPrinterFixture();

    const printing = getPrinter().printJob(createJob());
    settings.printerType = 'none';
    getPrinter();
    await runUntilSettled(printing);
    await jest.advanceTimersByTimeAsync(3000);

    expect(bluetooth.store.getState().isConnected).toBe(false);
    expect(getJobs()).toEqual([getIntactJob()]);
  });

  it('keeps the connection of a printer that is selected again before it closes', async () => {
    const { settings, getPrinter, printJob, getJobs, getIntactJob } = createPrinterFixture();
    await printJob();
    settings.printerType = 'none';
    getPrinter();
    await jest.advanceTimersByTimeAsync(2500);

    settings.printerType = 'bluetooth';
    await printJob();

    expect(getJobs()).toEqual([getIntactJob(), getIntactJob()]);
  });
});
