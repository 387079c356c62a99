import { createPrinterFixture, runUntilSettled } from '@test/printer-fixture';

function createSunmiFixture() {
  const fixture = createPrinterFixture({ printerType: 'sunmi' });
  fixture.sunmi.store.setState({ isPresent: true });
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SunmiPrinter', () => {
  it('prints the test page', async () => {
    const { getPrinter, getJobs, getIntactJob } = createSunmiFixture();

    await runUntilSettled(getPrinter().printTestPage());

    expect(getJobs()).toEqual([getIntactJob()]);
  });

  it.each([
    ['out_of_paper', { hasPaper: false }],
    ['cover_open', { isCoverOpen: true }],
    ['overheated', { isOverheated: true }],
    ['printer_off', { isPoweredOn: false }],
  ] as const)('sends nothing when the status is %s', async (fault, switches) => {
    const { printer, printJob, getJobs } = createSunmiFixture();
    printer.store.setState(switches);

    await expect(printJob()).rejects.toMatchObject({ fault, hasSentImage: false });
    expect(getJobs()).toEqual([]);
  });

  it('reports paper that runs out during the job', async () => {
    const { printer, printJob } = createSunmiFixture();
    printer.scheduleFault(10_000, { hasPaper: false });

    await expect(printJob()).rejects.toMatchObject({ fault: 'out_of_paper', hasSentImage: true });
  });

  it('times out when the service never returns', async () => {
    const { printer, printJob } = createSunmiFixture();
    printer.store.setState({ isStalled: true });

    await expect(printJob()).rejects.toMatchObject({ fault: 'timeout', hasSentImage: true });
  });

  it('reports no printer on a phone without the service', async () => {
    const { getPrinter } = createPrinterFixture({ printerType: 'sunmi' });

    await expect(getPrinter().getStatus()).resolves.toBe('no_printer');
  });
});
