"""Generates a week of the example office's records, in dependency order."""

from collections.abc import Mapping
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from random import Random

from dev import example_data
from dev.fake_clock import FakeClock
from dev.records import EditT, RecordFactory, SaleItem
from salpat.bills.models import PaymentMethod
from salpat.bills.schemas import Bill, Party, Sale, Ticket
from salpat.core.business_date import NEPAL_TIME_ZONE, get_business_date
from salpat.edits.schemas import ChhapanEdit, CustomerEdit, ProductEdit, TicketTypeEdit
from salpat.records.schemas import Record

DAY_COUNT = 7
OPENING_TIME = time(7, 0)
CLOSING_TIME = time(17, 0)
ENTRY_DELAY = timedelta(minutes=12)
VOID_REASONS = {5: "Entered twice", 3: "गलत परिमाण", 1: "Visitors cancelled because of fog"}
DUPLICATE_ENTRY_DAYS_AGO = 1
SHORT_CASH_DAYS_AGO = 2
# (days ago, mark number, cft). The clerks alternate, so both sell 8 of B-17's 10 cft.
TIMBER_SALES = [
    (6, "A-12", "18.5"),
    (5, "B-09", "6.4"),
    (4, "B-09", "3.6"),
    (4, "A-14", "22"),
    (3, "A-14", "15.75"),
    (2, "B-17", "8"),
    (2, "B-17", "8"),
    (1, "A-12", "12.25"),
    (0, "A-15", "6"),
]
CHHAPAN_VOLUMES = {"A-12": "120", "A-14": "40", "A-15": "86.5", "B-09": "10", "B-17": "10"}


class ExampleWeek:
    """Moves `clock`, which all factories share, through the week before its initial value."""

    def __init__(
        self,
        clock: FakeClock,
        admin: RecordFactory,
        clerks: list[RecordFactory],
        guard: RecordFactory,
    ) -> None:
        self.clock, self.end_time = clock, clock.now
        self.admin, self.clerks, self.guard = admin, clerks, guard
        self.random = Random(2083)
        self.records: list[Record] = []

        clock.now -= timedelta(days=30)
        self.grass = self.add_entity(ProductEdit, example_data.GRASS)
        self.thatch_grass = self.add_entity(ProductEdit, example_data.THATCH_GRASS)
        self.firewood = self.add_entity(ProductEdit, example_data.FIREWOOD)
        self.sal_wood = self.add_entity(ProductEdit, example_data.SAL_WOOD)
        self.ticket_types = [
            self.add_entity(TicketTypeEdit, fields) for fields in example_data.TICKET_TYPES
        ]
        self.chhapans = {
            mark_no: self.add_entity(ChhapanEdit, example_data.create_chhapan_fields(mark_no, cft))
            for mark_no, cft in CHHAPAN_VOLUMES.items()
        }
        self.customers = [
            self.add_entity(CustomerEdit, fields)
            for fields in example_data.generate_customers(self.random)
        ]

    def generate_records(self) -> list[Record]:
        for days_ago in reversed(range(DAY_COUNT)):
            self.add_day(days_ago)
        return self.records

    def add_entity(self, edit_class: type[EditT], fields: Mapping[str, object]) -> EditT:
        self.clock.now += timedelta(minutes=1)
        edit = self.admin.create_edit(edit_class, fields)
        self.records.append(edit)
        return edit

    def add_day(self, days_ago: int) -> None:
        day = get_business_date(self.end_time) - timedelta(days=days_ago)
        start_time, end_time = self.get_opening_hours(day)
        timber_items = [
            SaleItem(self.sal_wood, Decimal(cft), self.chhapans[mark_no])
            for sale_days_ago, mark_no, cft in TIMBER_SALES
            if sale_days_ago == days_ago
        ]
        bill_count = self.random.randint(26, 34)
        timber_items_by_index = dict(enumerate(timber_items, bill_count // 2))
        bills: list[Bill] = []
        for index in range(bill_count):
            fraction = (index + self.random.random()) / bill_count
            self.clock.now = start_time + (end_time - start_time) * fraction
            clerk = self.clerks[index % len(self.clerks)]
            bills.append(self.create_bill(clerk, timber_items_by_index.get(index)))
        self.records += bills

        bills_with_code = [bill for bill in bills if is_valid_on(bill, day)]
        voided_ids = set()
        if days_ago in VOID_REASONS:
            tickets = [bill for bill in bills_with_code if isinstance(bill, Ticket)]
            voided_bill = tickets[0] if days_ago == 1 else bills_with_code[-1]
            bills_with_code.remove(voided_bill)
            voided_ids.add(voided_bill.id)
            self.clock.now = voided_bill.created_at + timedelta(minutes=4)
            self.records.append(self.admin.create_void(voided_bill, VOID_REASONS[days_ago]))

        # Today's last few codes stay unused, so that there is something to scan.
        for bill in bills_with_code[:-5] if days_ago == 0 else bills_with_code:
            self.add_entry(self.guard, bill, ENTRY_DELAY)
        if days_ago == DUPLICATE_ENTRY_DAYS_AGO:
            self.add_entry(self.clerks[-1], bills_with_code[0], 3 * ENTRY_DELAY)

        if days_ago > 0:
            self.clock.now = end_time + timedelta(minutes=15)
            for clerk in self.clerks:
                own_bills = [bill for bill in bills if bill.clerk_uid == clerk.staff.uid]
                is_short = days_ago == SHORT_CASH_DAYS_AGO and clerk is self.clerks[0]
                cash_difference = -5_000 if is_short else 0
                self.records.append(clerk.create_closing(own_bills, voided_ids, cash_difference))

    def get_opening_hours(self, day: date) -> tuple[datetime, datetime]:
        """Today ends now, and starts at midnight when the office is not open yet."""
        start_time = datetime.combine(day, OPENING_TIME, NEPAL_TIME_ZONE)
        if start_time >= self.end_time:
            start_time = datetime.combine(day, time.min, NEPAL_TIME_ZONE)
        return start_time, min(datetime.combine(day, CLOSING_TIME, NEPAL_TIME_ZONE), self.end_time)

    def add_entry(self, scanner: RecordFactory, bill: Bill, delay: timedelta) -> None:
        self.clock.now = min(bill.created_at + delay, self.end_time)
        self.records.append(scanner.create_scan(bill))

    def create_bill(self, clerk: RecordFactory, timber_item: SaleItem | None) -> Bill:
        random = self.random
        payment = PaymentMethod.DIGITAL if random.random() < 0.25 else PaymentMethod.CASH
        customer = random.choice(self.customers)
        if timber_item:
            return clerk.create_sale([timber_item], customer, payment)
        if random.random() < 0.45:
            return self.create_ticket(clerk, payment)
        grass = SaleItem(self.grass, Decimal(random.randint(1, 5)))
        thatch_grass = SaleItem(self.thatch_grass, Decimal(random.randint(2, 8)))
        firewood = SaleItem(self.firewood, Decimal(random.randrange(20, 125, 5)))
        items = random.choice([[grass], [grass], [thatch_grass], [firewood], [grass, firewood]])
        return clerk.create_sale(items, customer if random.random() < 0.6 else None, payment)

    def create_ticket(self, clerk: RecordFactory, payment: PaymentMethod) -> Ticket:
        random = self.random
        ticket_type = random.choice(self.ticket_types)
        if random.random() < 0.3:
            party = Party(adults=0, children=0, saarc=0, foreigners=random.randint(1, 3))
            lead_name = random.choice(example_data.FOREIGN_LEAD_NAMES)
        else:
            has_saarc_price = ticket_type.changes["price_saarc"] is not None
            party = Party(
                adults=random.randint(1, 2),
                children=random.randint(0, 1),
                saarc=int(has_saarc_price and random.random() < 0.3),
                foreigners=0,
            )
            lead_name = random.choice(example_data.DOMESTIC_LEAD_NAMES)
        days_ahead = int(random.random() < 0.1)
        return clerk.create_ticket(ticket_type, party, lead_name, days_ahead, payment)


def is_valid_on(bill: Bill, day: date) -> bool:
    return bill.purji is not None if isinstance(bill, Sale) else bill.visit_date == day
