import { BUNDLED_CALENDAR_TABLE, type CalendarTable } from '@/domain/bikram-sambat';
import { createPassFromBill } from '@/domain/passes';
import type { ServerRows } from '@/services/api/wire-format';
import type { KeyValueStore } from '@/services/services';

import { BillRepository } from './bill-repository';
import { ChangeFeed } from './change-feed';
import { ChhapanRepository } from './chhapan-repository';
import { ClosingRepository } from './closing-repository';
import { EntityRepository } from './entity-repository';
import { migrateFormat } from './format-migrations';
import { JsonStore } from './json-store';
import { Metadata } from './metadata';
import { Outbox } from './outbox';
import { PassRepository } from './pass-repository';
import { ScanRepository } from './scan-repository';
import { StaffRepository } from './staff-repository';
import { VoidRepository } from './void-repository';

/** One office's records on this phone. Open each office's storage once per process. */
export class LocalDatabase {
  readonly changes = new ChangeFeed();
  readonly metadata: Metadata;
  readonly outbox: Outbox;
  readonly offices: EntityRepository<'office'>;
  readonly products: EntityRepository<'product'>;
  readonly ticketTypes: EntityRepository<'ticketType'>;
  readonly customers: EntityRepository<'customer'>;
  readonly chhapans: ChhapanRepository;
  readonly staff: StaffRepository;
  readonly bills: BillRepository;
  readonly voids: VoidRepository;
  readonly passes: PassRepository;
  readonly scans: ScanRepository;
  readonly closings: ClosingRepository;
  private readonly store: JsonStore;

  constructor(storage: KeyValueStore) {
    this.store = new JsonStore(storage);
    this.metadata = new Metadata(this.store, this.changes);
    migrateFormat(this.store, this.metadata);
    this.outbox = new Outbox(this.store, this.changes);
    // Printing and pushing await a flush of their own, and report its failure.
    this.outbox.subscribeToSaves(() => void this.flush().catch(() => undefined));

    const context = { store: this.store, outbox: this.outbox, changes: this.changes };
    this.offices = new EntityRepository(context, 'office');
    this.products = new EntityRepository(context, 'product');
    this.ticketTypes = new EntityRepository(context, 'ticketType');
    this.customers = new EntityRepository(context, 'customer');
    this.staff = new StaffRepository(context);
    this.bills = new BillRepository(context, this.metadata);
    this.voids = new VoidRepository(context);
    this.chhapans = new ChhapanRepository(context, this.bills, this.voids);
    this.passes = new PassRepository(context);
    this.scans = new ScanRepository(context);
    this.closings = new ClosingRepository(context, this.bills, this.voids);
  }

  getCalendarTable(): CalendarTable {
    return this.metadata.get('calendarTable') ?? BUNDLED_CALENDAR_TABLE;
  }

  /**
   * Stores rows that the server sent. Bills and voids precede chhapans, so that after a kill between
   * two writes no chhapan counts a sale whose `acceptedRevision` the phone lacks.
   */
  storeServerRows(rows: Partial<ServerRows>): void {
    this.changes.runBatch(() => {
      for (const billVoid of rows.voids ?? []) this.voids.storeAccepted(billVoid);
      for (const bill of rows.bills ?? []) {
        this.bills.storeAccepted(bill);
        const pass = createPassFromBill(bill);
        if (pass !== null) this.passes.store(pass);
      }
      for (const pass of rows.passes ?? []) this.passes.store(pass);
      for (const scan of rows.scans ?? []) this.scans.storeAccepted(scan);
      for (const closing of rows.closings ?? []) this.closings.storeAccepted(closing);
      for (const member of rows.staff ?? []) this.staff.storeServerRow(member);
      for (const office of rows.offices ?? []) this.offices.storeServerRow(office);
      for (const product of rows.products ?? []) this.products.storeServerRow(product);
      for (const ticketType of rows.ticketTypes ?? []) this.ticketTypes.storeServerRow(ticketType);
      for (const customer of rows.customers ?? []) this.customers.storeServerRow(customer);
      for (const chhapan of rows.chhapans ?? []) this.chhapans.storeServerRow(chhapan);
    });
  }

  /** Returns the pull cursor, which restarts from zero after an unreadable row was discarded. */
  getCursor(): string {
    this.store.handleDamage(() => this.metadata.set('cursor', ''));
    return this.metadata.get('cursor') ?? '';
  }

  /** Resolves when every earlier write would survive a power loss. */
  flush(): Promise<void> {
    return this.store.flush();
  }
}
