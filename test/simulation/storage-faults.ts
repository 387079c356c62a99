import type { Phone } from './phone';

const FAULT_PROBABILITY = 0.08;
const FAULTS = ['kill', 'power loss', 'full disk'] as const;
/** A closing counts the rows that are readable when it is made. */
const LEDGER_PARTITIONS = ['closing', 'bill'];

/** Sometimes fails a write of `operation`, or cuts the power after it. Returns the fault. */
export async function injectStorageFault(
  phone: Phone,
  operation: () => Promise<void>,
): Promise<(typeof FAULTS)[number] | null> {
  const { store } = phone;
  const { random } = phone.environment;
  if (!random.getBoolean(FAULT_PROBABILITY)) {
    await operation();
    return null;
  }
  const fault = random.selectItem(FAULTS);
  phone.isDiskFull = fault === 'full disk';
  store.remainingWriteCount = random.getInteger(0, random.selectItem([4, 4, 20, 150]));
  await operation();

  if (fault === 'power loss') {
    const writeCount = store.unflushedWriteCount;
    store.dropWrites(random.getBoolean(0.5) ? writeCount : random.getInteger(0, writeCount));
  }
  if (fault === 'full disk') store.clearFault();
  else await phone.restart();
  phone.isDiskFull = false;
  // A bill that a restart shows again, or that prints on a full disk, is flushed before printing.
  await store.flush();
  return fault;
}

/** Makes one stored value unreadable. Each kind of key is equally likely. */
export async function corruptValue(phone: Phone): Promise<void> {
  const { store } = phone;
  const { random } = phone.environment;
  await store.flush();
  const keys = store.getAllKeys();
  const partition = random.selectItem([...new Set(keys.map((key) => key.split('/')[0]))]) ?? '';
  const key = random.selectItem(keys.filter((candidate) => candidate.startsWith(`${partition}/`)));
  if (key !== undefined) store.values.set(key, random.selectItem(['{"id":"', '{"id":1}', '[]']));
  phone.hasDamagedLedger ||= LEDGER_PARTITIONS.includes(partition);
}

/** Reads each table as a screen would, which is when the app notices an unreadable row. */
export async function readEveryRow(phone: Phone, adminEmail: string): Promise<void> {
  if (phone.findOffice() === null) await phone.signIn(adminEmail);
  const { database } = phone.getOffice();
  const { offices, staff, products, ticketTypes, customers, chhapans, voids, closings } = database;
  for (const table of [
    offices,
    staff,
    products,
    ticketTypes,
    customers,
    chhapans,
    voids,
    closings,
  ]) {
    table.list();
  }
  const { bills, passes, scans } = database;
  for (const table of [bills.table, passes.table, scans.table, scans.firstEntries]) {
    for (const date of table.listDates()) table.getPartition(date).listUncached();
  }
}
