import { SIMULATED_PRINTER_DEVICE } from '@dev/printer/simulated-bluetooth';
import { createPrinterFixture, runUntilSettled } from '@test/printer-fixture';

const { address } = SIMULATED_PRINTER_DEVICE;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a printer that lacks an image mode', () => {
  it.each([
    ['raster', 'column'],
    ['column', 'raster'],
  ] as const)('garbles %s and prints %s', async (unsupportedImageMode, supportedImageMode) => {
    const fixture = createPrinterFixture({ imageMode: unsupportedImageMode });
    fixture.printer.store.setState({ unsupportedImageMode });

    await fixture.printJob();
    fixture.settings.imageMode = supportedImageMode;
    await fixture.printJob();

    expect(fixture.getJobs().map((job) => job.isGarbled)).toEqual([true, false]);
  });
});

describe('a printer with a small buffer', () => {
  it('loses bytes of a job that is written at once', async () => {
    const { bluetooth, createJob, getJobs } = createPrinterFixture();
    const { bytes } = createJob();

    await runUntilSettled(bluetooth.connect(address));
    await runUntilSettled(bluetooth.write(address, bytes));
    await jest.runAllTimersAsync();

    expect(getJobs()[0]?.bytes.length).toBeLessThan(bytes.length);
  });

  it.each([58, 80] as const)(
    'prints a whole %d mm job, because writes are paced',
    async (paperMm) => {
      const { printJob, getJobs, getIntactJob } = createPrinterFixture({ paperMm });

      await printJob();

      expect(getJobs()).toEqual([getIntactJob()]);
    },
  );

  it.each([
    ['raster', 512],
    ['column', 256],
  ] as const)('gets at most one chunk every 32 ms in %s mode', async (imageMode, chunkSize) => {
    const { bluetooth, createJob, printJob } = createPrinterFixture({ imageMode });
    const write = jest.spyOn(bluetooth, 'write');
    const fakeStartTime = jest.now();

    await printJob();

    expect(Math.max(...write.mock.calls.map(([, bytes]) => bytes.length))).toBe(chunkSize);
    expect(jest.now() - fakeStartTime).toBeGreaterThan((createJob().bytes.length / chunkSize) * 32);
  });
});

describe('the connection', () => {
  it('closes only after an idle delay, so the end of the job prints', async () => {
    const { printer, bluetooth, printJob, getJobs, getIntactJob } = createPrinterFixture();
    printer.store.setState({ statusReplies: 'silent' });

    await printJob();
    expect(bluetooth.store.getState().isConnected).toBe(true);
    await jest.runAllTimersAsync();

    expect(bluetooth.store.getState().isConnected).toBe(false);
    expect(getJobs()).toEqual([getIntactJob()]);
  });

  it('serves consecutive jobs, and stays open through one that outlasts the idle delay', async () => {
    const { bluetooth, printJob, getJobs, getIntactJob } = createPrinterFixture();
    const connect = jest.spyOn(bluetooth, 'connect');

    await printJob();
    await jest.advanceTimersByTimeAsync(19_500);
    await printJob();

    expect(connect).toHaveBeenCalledTimes(1);
    expect(getJobs()).toEqual([getIntactJob(), getIntactJob()]);
  });

  it('reopens after a power cycle, and the job prints once', async () => {
    const { printer, getPrinter, printJob, getJobs, getIntactJob } = createPrinterFixture();
    await runUntilSettled(getPrinter().getStatus());
    printer.store.setState({ isPoweredOn: false });
    printer.store.setState({ isPoweredOn: true });

    await printJob();

    expect(getJobs()).toEqual([getIntactJob()]);
  });

  it('reopens when a dead link still accepts writes but no longer answers', async () => {
    const { bluetooth, getPrinter, printJob, getJobs, getIntactJob } = createPrinterFixture();
    await runUntilSettled(getPrinter().getStatus());
    const write = jest.spyOn(bluetooth, 'write').mockResolvedValue();
    jest.spyOn(bluetooth, 'disconnect').mockImplementation(() => write.mockRestore());

    await printJob();

    expect(getJobs()).toEqual([getIntactJob()]);
  });

  it('is attempted twice when the printer is off, and no image byte is sent', async () => {
    const { printer, bluetooth, printJob } = createPrinterFixture();
    const connect = jest.spyOn(bluetooth, 'connect');
    printer.store.setState({ isPoweredOn: false });

    await expect(printJob()).rejects.toMatchObject({ fault: 'printer_off', hasSentImage: false });
    expect(connect).toHaveBeenCalledTimes(2);
  });

  it('is aborted when connecting never ends', async () => {
    const { bluetooth, printJob } = createPrinterFixture();
    jest.spyOn(bluetooth, 'connect').mockReturnValue(new Promise(() => undefined));
    const disconnect = jest.spyOn(bluetooth, 'disconnect');

    await expect(printJob()).rejects.toMatchObject({ fault: 'printer_off', hasSentImage: false });
    expect(disconnect).toHaveBeenCalledTimes(2);
  });
});

describe('an interrupted job', () => {
  it.each([
    ['printer_off', { isPoweredOn: false }],
    ['timeout', { isStalled: true }],
    ['out_of_paper', { hasPaper: false }],
    ['cover_open', { isCoverOpen: true }],
  ] as const)(
    'fails with %s, is not resent, and leaves the next job intact',
    async (fault, switches) => {
      const { printer, printJob, getJobs, getIntactJob } = createPrinterFixture({ paperMm: 80 });
      printer.scheduleFault(10_000, switches);

      await expect(printJob()).rejects.toMatchObject({ fault, hasSentImage: true });
      printer.store.setState({
        isPoweredOn: true,
        isStalled: false,
        hasPaper: true,
        isCoverOpen: false,
      });
      await printJob();

      expect(getJobs()).toEqual([expect.objectContaining({ isTruncated: true }), getIntactJob()]);
    },
  );

  it('of an earlier app run leaves the next job intact', async () => {
    const { printer, createJob, printJob, getJobs, getIntactJob } = createPrinterFixture({
      paperMm: 80,
    });
    printer.receiveBytes(createJob().bytes.subarray(0, 20));

    await printJob();

    expect(getJobs().at(-1)).toEqual(getIntactJob());
  });

  it('names Bluetooth as the cause when it was turned off midway', async () => {
    const { bluetooth, printJob } = createPrinterFixture();
    setTimeout(() => bluetooth.store.setState({ adapterState: 'off' }), 1000);

    await expect(printJob()).rejects.toMatchObject({ fault: 'bluetooth_off', hasSentImage: true });
  });
});

describe('the cut command', () => {
  it.each([false, true])('reaches the printer only if cutsPaper is set (%s)', async (cutsPaper) => {
    const { printJob, getJobs } = createPrinterFixture({ cutsPaper });

    await printJob();

    expect(Buffer.from(getJobs()[0]?.bytes ?? []).includes('\x1dV')).toBe(cutsPaper);
  });
});

describe('status replies', () => {
  it.each(['silent', 'offline', 'malformed'] as const)(
    'that are %s do not stop a job',
    async (statusReplies) => {
      const { printer, printJob, getJobs, getIntactJob } = createPrinterFixture();
      printer.store.setState({ statusReplies });

      await printJob();
      await printJob();
      await jest.runAllTimersAsync();

      expect(getJobs()).toEqual([getIntactJob(), getIntactJob()]);
    },
  );

  it.each([
    ['out_of_paper', { hasPaper: false }],
    ['cover_open', { isCoverOpen: true }],
  ] as const)('that say %s stop the job before any image byte', async (fault, switches) => {
    const { printer, printJob, getJobs } = createPrinterFixture();
    printer.store.setState(switches);

    await expect(printJob()).rejects.toMatchObject({ fault, hasSentImage: false });
    expect(getJobs()).toEqual([]);
  });

  it('are not requested in the middle of a job', async () => {
    const { getPrinter, createJob, getJobs, getIntactJob } = createPrinterFixture();

    const printing = getPrinter().printJob(createJob());
    await jest.advanceTimersByTimeAsync(500);
    await runUntilSettled(Promise.all([printing, getPrinter().getStatus()]));

    expect(getJobs()).toEqual([getIntactJob()]);
  });
});

describe('the phone', () => {
  it.each([
    ['bluetooth_off', { adapterState: 'off' }],
    ['permission_needed', { permission: 'denied' }],
    ['no_printer', { adapterState: 'unsupported' }],
  ] as const)('is named as the cause: %s', async (fault, state) => {
    const { bluetooth, getPrinter, printJob } = createPrinterFixture();
    bluetooth.store.setState(state);

    await expect(printJob()).rejects.toMatchObject({ fault, hasSentImage: false });
    await expect(getPrinter().getStatus()).resolves.toBe(fault);
  });
});
