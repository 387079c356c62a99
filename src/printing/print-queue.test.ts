import { decodeEscPos } from '@dev/printer/decode-escpos';
import { readQr } from '@dev/printer/read-qr';
import { buildSale } from '@test/factories';
import { buildBillOptions, PAPER_SETTINGS } from '@test/paper-samples';
import { loadRasterizerResources } from '@test/rasterizer-resources';

import { mergePrintProgress, type Bill } from '@/domain/bills';
import { PrinterError, type PrintJob } from '@/services/printer';

import { createBillDocument } from './documents/bill-document';
import { encodeBitmap } from './escpos';
import { PrintQueue, type PrintQueueOptions } from './print-queue';
import { Rasterizer } from './rasterizer/rasterizer';
import { screenPrinter } from './screen-printer';

let rasterizer: Rasterizer;

beforeAll(async () => {
  rasterizer = new Rasterizer(await loadRasterizerResources());
});

afterEach(() => jest.useRealTimers());

function createFixture(overrides: Partial<PrintQueueOptions> = {}) {
  const bill = buildSale();
  const otherBill = buildSale();
  const bills = new Map<string, Bill>([bill, otherBill].map((entry) => [entry.id, entry]));
  let flushedBills = new Map(bills);
  const printJob = jest.fn<Promise<void>, [PrintJob]>().mockResolvedValue();
  const options: PrintQueueOptions = {
    getPrinter: () => ({ ...screenPrinter, printJob }),
    getSettings: () => PAPER_SETTINGS,
    getBill: (billId) => bills.get(billId),
    getBillContext: () => buildBillOptions(),
    savePrintProgress: (billId, progress) => {
      const stored = bills.get(billId) as Bill;
      bills.set(billId, { ...stored, ...mergePrintProgress(stored, progress) });
    },
    flushStorage: async () => void (flushedBills = new Map(bills)),
    loadRasterizerResources,
    ...overrides,
  };
  const encodeCopy = (copyNumber: number) => {
    const document = createBillDocument(bill, buildBillOptions({ copyNumber }));
    return encodeBitmap(rasterizer.rasterizeDocument(document, 58), PAPER_SETTINGS);
  };
  return {
    bill,
    otherBill,
    printJob,
    queue: new PrintQueue(options),
    getStoredBill: () => bills.get(bill.id),
    /** The copy number on the bytes of each job; 0 is the original. */
    getSentCopyNumbers: () =>
      printJob.mock.calls.map(([job]) =>
        [0, 1, 2].find((copyNumber) => Buffer.compare(job.bytes, encodeCopy(copyNumber)) === 0),
      ),
    /** Loses the writes since the last flush, as a power loss does. */
    restartQueue: () => {
      flushedBills.forEach((flushedBill, billId) => bills.set(billId, flushedBill));
      return new PrintQueue(options);
    },
  };
}

/** Makes the next job hang. Resolves, once it has started, with the function that finishes it. */
function stallNextJob(printJob: jest.Mock<Promise<void>, [PrintJob]>): Promise<() => void> {
  return new Promise((resolveStarted) => {
    printJob.mockImplementationOnce(() => new Promise((finishJob) => resolveStarted(finishJob)));
  });
}

describe('PrintQueue', () => {
  it('prints the original and marks the bill printed', async () => {
    const { queue, bill, getStoredBill, getSentCopyNumbers } = createFixture();
    expect(await queue.printBill(bill.id)).toEqual({ state: 'printed' });
    expect(getSentCopyNumbers()).toEqual([0]);
    expect(getStoredBill()).toMatchObject({ printState: 'printed', copyCount: 0 });
  });

  it('field case 3: makes one job of a double tap, during the job or after it', async () => {
    const { queue, bill, printJob } = createFixture();
    await Promise.all([queue.printBill(bill.id), queue.printBill(bill.id)]);
    await queue.printBill(bill.id);
    expect(printJob).toHaveBeenCalledTimes(1);
  });

  it('field case 4: prints nothing when the bill cannot be flushed to storage', async () => {
    const flushStorage = () => Promise.reject(new Error('Disk full'));
    const { queue, bill, printJob } = createFixture({ flushStorage });
    expect(await queue.printBill(bill.id)).toEqual({ state: 'failed', fault: 'app_error' });
    expect(printJob).not.toHaveBeenCalled();
  });

  it('field case 4: marks the bill failed when the printer throws', async () => {
    const { queue, bill, printJob, getStoredBill } = createFixture();
    printJob.mockRejectedValueOnce(new PrinterError('out_of_paper', false));
    expect(await queue.printBill(bill.id)).toEqual({ state: 'failed', fault: 'out_of_paper' });
    expect(getStoredBill()?.printState).toBe('failed');
  });

  it.each([
    ['the original when no image byte was sent', new PrinterError('printer_off', false), 0],
    ['a copy when part of the image was sent', new PrinterError('printer_off', true), 1],
    ['a copy when it is unknown what was sent', new Error('Unexpected'), 1],
  ])('retries with %s', async (_title, error, expectedCopyNumber) => {
    const { queue, bill, printJob, getSentCopyNumbers } = createFixture();
    printJob.mockRejectedValueOnce(error);
    await queue.printBill(bill.id);
    await queue.printBill(bill.id);
    expect(getSentCopyNumbers()).toEqual([0, expectedCopyNumber]);
  });

  it('prints a copy after a power loss in the middle of the original', async () => {
    const { queue, bill, printJob, restartQueue, getSentCopyNumbers } = createFixture();
    const stalledJob = stallNextJob(printJob);
    void queue.printBill(bill.id);
    const finishJob = await stalledJob;
    await restartQueue().printBill(bill.id);
    finishJob();
    expect(getSentCopyNumbers()).toEqual([0, 1]);
  });

  it('numbers each reprint', async () => {
    const { queue, bill, getSentCopyNumbers } = createFixture();
    await queue.reprintBill(bill.id);
    await queue.reprintBill(bill.id);
    expect(getSentCopyNumbers()).toEqual([1, 2]);
  });

  it('reuses the number of a copy that never reached the paper', async () => {
    const { queue, bill, printJob, getSentCopyNumbers } = createFixture();
    await queue.printBill(bill.id);
    printJob.mockRejectedValueOnce(new PrinterError('cover_open', false));
    await queue.reprintBill(bill.id);
    await queue.printBill(bill.id);
    expect(getSentCopyNumbers()).toEqual([0, 1, 1]);
  });

  it('holds the next job until a stalled one times out', async () => {
    jest.useFakeTimers();
    const { queue, bill, otherBill, printJob } = createFixture();
    void stallNextJob(printJob);
    const outcomes = Promise.all([queue.printBill(bill.id), queue.printBill(otherBill.id)]);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(printJob).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await outcomes).toEqual([{ state: 'failed', fault: 'timeout' }, { state: 'printed' }]);
  });

  it('leaves the bill unprinted when no printer is set up', async () => {
    const { queue, bill, getStoredBill } = createFixture({ getPrinter: () => screenPrinter });
    expect(await queue.printBill(bill.id)).toEqual({ state: 'shown' });
    expect(getStoredBill()?.printState).toBe('unprinted');
  });

  it('loads the fonts again after a failed load, and still prints the original', async () => {
    const loadResources = jest.fn(loadRasterizerResources).mockRejectedValueOnce(new Error('Read'));
    const { queue, bill, getSentCopyNumbers } = createFixture({
      loadRasterizerResources: loadResources,
    });
    expect(await queue.printBill(bill.id)).toEqual({ state: 'failed', fault: 'app_error' });
    await queue.printBill(bill.id);
    expect(getSentCopyNumbers()).toEqual([0]);
  });

  it('tells subscribers of each status', async () => {
    const { queue, bill } = createFixture();
    const states: unknown[] = [];
    queue.subscribe(() => states.push(queue.getJobStatus(bill.id)?.state));
    await queue.printBill(bill.id);
    expect(states).toEqual(['printing', 'printed']);
  });

  it('makes one job of two requests for the same document', async () => {
    const { queue, printJob } = createFixture();
    const printSlip = () =>
      queue.printDocument({
        title: 'Slip',
        language: 'en',
        blocks: [{ type: 'signature', label: 'Received by' }],
      });
    await Promise.all([printSlip(), printSlip()]);
    expect(printJob).toHaveBeenCalledTimes(1);
  });

  it('creates a test page with a QR code', async () => {
    const { bytes } = await createFixture().queue.createTestJob();
    expect(readQr(decodeEscPos(bytes))).toBe('Salpat test print');
  });
});
