"""Builds the records that a phone pushes, for the example office, tests and benchmarks."""

from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from typing import Any, NamedTuple, TypeVar, get_args
from uuid import UUID, uuid4

from dev.codes import create_code_id, create_qr_payload
from salpat.bills.models import PaymentMethod
from salpat.bills.passes import TicketPass, create_pass
from salpat.bills.schemas import Bill, BillVoid, Party, PrintState, Purji, Sale, SaleLine, Ticket
from salpat.bills.totals import calculate_line_total, calculate_ticket_total
from salpat.calendar.conversion import format_bikram_sambat_date
from salpat.catalog.models import ProductKind, TicketKind, Unit
from salpat.closings.schemas import Closing
from salpat.core.business_date import get_business_date
from salpat.core.clock import Clock
from salpat.edits.schemas import ChhapanEdit, CustomerEdit, EditBase, ProductEdit, TicketTypeEdit
from salpat.offices.models import Office
from salpat.records.models import Document
from salpat.records.schemas import Record
from salpat.scans.models import ItemKind, ScanResult
from salpat.scans.schemas import Scan
from salpat.staff.models import Staff

OPENING_CASH = 100_000

EditT = TypeVar("EditT", bound=EditBase)


class SaleItem(NamedTuple):
    """An entity is given as the edit that created it."""

    product: ProductEdit
    qty: Decimal
    chhapan: ChhapanEdit | None = None


def serialize_record(record: Record) -> Document:
    return {"type": record.record_type.value, "data": record.model_dump(mode="json")}


def create_sale_line(item: SaleItem, is_member: bool) -> SaleLine:
    product, chhapan = item.product.changes, item.chhapan
    member_price = product["member_price"] if is_member else None
    return SaleLine(
        product_id=item.product.entity_id,
        kind=product["kind"],
        name_en=product["name_en"],
        name_ne=product["name_ne"],
        unit=product["unit"],
        qty=item.qty,
        unit_price=product["unit_price"] if member_price is None else member_price,
        is_member_price=member_price is not None,
        chhapan_id=chhapan.entity_id if chhapan else None,
        mark_no=chhapan.changes["mark_no"] if chhapan else None,
        species=chhapan.changes["species"] if chhapan else None,
    )


@dataclass
class RecordFactory:
    """One staff member on one installation."""

    office: Office
    staff: Staff
    installation_id: UUID
    device_short: str
    clock: Clock
    bill_counts: Counter[date] = field(default_factory=Counter)

    def create_edit(
        self, edit_class: type[EditT], changes: Mapping[str, object], entity_id: UUID | None = None
    ) -> EditT:
        (entity_type,) = get_args(edit_class.model_fields["entity_type"].annotation)
        return edit_class(
            id=uuid4(),
            office_id=self.office.id,
            entity_type=entity_type,
            entity_id=entity_id or uuid4(),
            changes=changes,
            author_uid=self.staff.uid,
            created_at=self.clock(),
        )

    def create_sale(
        self,
        items: Sequence[SaleItem],
        customer: CustomerEdit | None = None,
        payment: PaymentMethod = PaymentMethod.CASH,
    ) -> Sale:
        is_member = customer is not None and customer.changes["member_of_cfug"]
        lines = [create_sale_line(item, is_member) for item in items]
        return Sale(
            **self._create_bill_fields(payment),
            type="sale",
            id=uuid4(),
            customer_id=customer.entity_id if customer else None,
            customer_name=customer.changes["name"] if customer else None,
            lines=lines,
            total=sum(calculate_line_total(line.qty, line.unit_price) for line in lines),
            purji=self._create_purji(items),
        )

    def create_ticket(
        self,
        ticket_type: TicketTypeEdit,
        party: Party,
        lead_name: str = "Sita Rai",
        days_ahead: int = 0,
        payment: PaymentMethod = PaymentMethod.CASH,
    ) -> Ticket:
        visit_date = get_business_date(self.clock()) + timedelta(days=days_ahead)
        kind_index = list(TicketKind).index(ticket_type.changes["kind"])
        ticket_id = create_code_id(visit_date, kind_index, party.party_size)
        ticket = Ticket.model_validate(
            {
                **self._create_bill_fields(payment),
                **ticket_type.changes,
                **party.model_dump(),
                "type": "ticket",
                "id": ticket_id,
                "type_id": ticket_type.entity_id,
                "lead_name": lead_name,
                "vehicle_no": "Na 3 Cha 2418" if ticket_type.changes["needs_vehicle"] else None,
                "visit_date": visit_date,
                "code": create_qr_payload(self.office.code, self.office.secret, "T", ticket_id),
                "total": 0,
            }
        )
        ticket.total = calculate_ticket_total(ticket)
        return ticket

    def create_scan(self, bill: Bill) -> Scan:
        """Return a confirmed entry on the bill's ticket or purji."""
        guard_pass = create_pass(bill)
        assert guard_pass is not None, "bill must be a ticket or have a purji"
        return Scan(
            id=uuid4(),
            office_id=self.office.id,
            code=guard_pass.code,
            code_id=guard_pass.id,
            item_kind=ItemKind(guard_pass.item_kind),
            result=ScanResult.VALID,
            reason=None,
            head_count=guard_pass.party_size if isinstance(guard_pass, TicketPass) else 1,
            guard_uid=self.staff.uid,
            guard_name=self.staff.name,
            at=self.clock(),
        )

    def create_void(self, bill: Bill, reason: str = "Entered twice") -> BillVoid:
        guard_pass = create_pass(bill)
        return BillVoid(
            id=uuid4(),
            office_id=self.office.id,
            bill_id=bill.id,
            code_id=guard_pass.id if guard_pass else None,
            reason=reason,
            admin_uid=self.staff.uid,
            admin_name=self.staff.name,
            created_at=self.clock(),
        )

    def create_closing(
        self, bills: Sequence[Bill], voided_ids: Collection[UUID] = (), cash_difference: int = 0
    ) -> Closing:
        totals: Counter[PaymentMethod] = Counter()
        for bill in bills:
            totals[bill.payment] += 0 if bill.id in voided_ids else bill.total
        void_count = sum(bill.id in voided_ids for bill in bills)
        return Closing(
            id=uuid4(),
            office_id=self.office.id,
            clerk_uid=self.staff.uid,
            clerk_name=self.staff.name,
            device_short=self.device_short,
            created_at=self.clock(),
            opening_cash=OPENING_CASH,
            cash_total=totals[PaymentMethod.CASH],
            digital_total=totals[PaymentMethod.DIGITAL],
            counted_cash=OPENING_CASH + totals[PaymentMethod.CASH] + cash_difference,
            banknotes=[],
            bill_count=len(bills) - void_count,
            first_bill_no=bills[0].bill_no if bills else None,
            last_bill_no=bills[-1].bill_no if bills else None,
            void_count=void_count,
            late_void_count=0,
            late_void_cash=0,
            unsent_count=0,
        )

    def _create_bill_fields(self, payment: PaymentMethod) -> dict[str, Any]:
        today = get_business_date(self.clock())
        self.bill_counts[today] += 1
        prefix = f"{self.office.code}-{self.device_short}-{today:%Y%m%d}"
        return {
            "office_id": self.office.id,
            "bill_no": f"{prefix}-{self.bill_counts[today]:04d}",
            "created_at": self.clock(),
            "bs_date": format_bikram_sambat_date(today),
            "clerk_uid": self.staff.uid,
            "clerk_name": self.staff.name,
            "payment": payment,
            "payment_reference": None,
            "print_state": PrintState.PRINTED,
            "copy_count": 0,
        }

    def _create_purji(self, items: Sequence[SaleItem]) -> Purji | None:
        grass_items = [item for item in items if item.product.changes["kind"] == ProductKind.GRASS]
        if not grass_items:
            return None
        day_count = min(item.product.changes["purji_valid_days"] for item in grass_items)
        valid_until = get_business_date(self.clock()) + timedelta(days=day_count - 1)
        units = [item.product.changes["unit"] for item in grass_items]
        quantity = sum(item.qty for item in grass_items)
        count = int(quantity) if len(set(units)) == 1 and quantity % 1 == 0 else 0
        purji_id = create_code_id(valid_until, list(Unit).index(units[0]), count)
        code = create_qr_payload(self.office.code, self.office.secret, "P", purji_id)
        return Purji(id=purji_id, code=code, valid_until=valid_until)
