"""A phone as the server sees it: a record factory with an HTTP client."""

import json
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from fastapi.testclient import TestClient
from sqlmodel import Session

from dev.records import RecordFactory, SaleItem, serialize_record
from salpat.bills.schemas import Party, Sale, Ticket
from salpat.edits.schemas import ChhapanEdit, CustomerEdit, OfficeEdit, ProductEdit, TicketTypeEdit
from salpat.offices.revisions import allocate_revision
from salpat.records.models import Document
from salpat.records.schemas import Record
from salpat.staff.models import Staff
from salpat.sync.schemas import PullResponse
from tests.support import SignedInStaff, create_auth_headers

PARTY = Party(adults=2, children=1, saarc=0, foreigners=1)


@dataclass(frozen=True)
class Catalog:
    grass: ProductEdit
    sal_wood: ProductEdit
    jungle_pass: TicketTypeEdit
    customer: CustomerEdit
    # Holds 10 cft.
    chhapan: ChhapanEdit


@dataclass(kw_only=True)
class Phone(RecordFactory):
    client: TestClient
    token: str
    cursor: str = ""

    @property
    def headers(self) -> dict[str, str]:
        return create_auth_headers(self.token)

    def create_grass_sale(self, catalog: Catalog) -> Sale:
        return self.create_sale([SaleItem(catalog.grass, Decimal(3))])

    def create_timber_sale(self, catalog: Catalog, cft: str) -> Sale:
        return self.create_sale([SaleItem(catalog.sal_wood, Decimal(cft), catalog.chhapan)])

    def create_jungle_pass(self, catalog: Catalog, days_ahead: int = 0) -> Ticket:
        return self.create_ticket(catalog.jungle_pass, PARTY, days_ahead=days_ahead)

    def push_records(self, *records: object) -> Document:
        """Push records or raw JSON values, which may hold NaN and lone surrogates."""
        body = {
            "installationId": str(self.installation_id),
            "records": [serialize_record(r) if isinstance(r, Record) else r for r in records],
        }
        headers = self.headers | {"Content-Type": "application/json"}
        response = self.client.post("/sync/push", content=json.dumps(body), headers=headers)
        assert response.status_code == 200, response.text
        return dict(response.json())

    def push_for_outcomes(self, *records: object) -> list[str]:
        """Return `accepted` or `<status>: <reason>` for each record."""
        return [
            f"{result['status']}: {result['reason']}" if result["reason"] else result["status"]
            for result in self.push_records(*records)["results"]
        ]

    def push_accepted(self, *records: object) -> None:
        assert self.push_for_outcomes(*records) == ["accepted"] * len(records)

    def pull_page(self, limit: int = 500) -> Document:
        params = {
            "since": self.cursor,
            "limit": str(limit),
            "installationId": str(self.installation_id),
        }
        response = self.client.get("/sync/pull", params=params, headers=self.headers)
        assert response.status_code == 200, response.text
        self.cursor = PullResponse.model_validate_json(response.content).cursor
        return dict(response.json())

    def pull_rows(self, limit: int = 500) -> dict[str, list[Document]]:
        """Pull until no page is left, and return the rows by table."""
        rows: dict[str, list[Document]] = defaultdict(list)
        while True:
            page = self.pull_page(limit)
            for table, table_rows in page["rows"].items():
                rows[table] += table_rows
            if not page["hasMore"]:
                return dict(rows)


CreatePhone = Callable[[SignedInStaff], Phone]


def override_fields(record: Record, **fields: object) -> Document:
    """Serialize `record` with some of its camelCase fields replaced."""
    pushed_record = serialize_record(record)
    pushed_record["data"].update(fields)
    return pushed_record


def get_ids(rows: list[Document]) -> list[UUID]:
    return [UUID(row["id"]) for row in rows]


def update_staff_row(session: Session, staff: Staff, **fields: object) -> None:
    revision = allocate_revision(session, staff.office_id)
    session.get_one(Staff, staff.uid).sqlmodel_update({**fields, "revision": revision})
    session.commit()


def create_all_record_types(phone: Phone, catalog: Catalog) -> dict[str, Record]:
    sale = phone.create_sale([SaleItem(catalog.grass, Decimal(3))], catalog.customer)
    ticket = phone.create_jungle_pass(catalog)
    edits = {
        name: phone.create_edit(type(edit), edit.changes, edit.entity_id)
        for name, edit in vars(catalog).items()
    }
    return {
        **edits,
        "office": phone.create_edit(OfficeEdit, {"name": "Kumroj"}, catalog.grass.office_id),
        "sale": sale,
        "ticket": ticket,
        "scan": phone.create_scan(sale),
        "void": phone.create_void(ticket),
        "closing": phone.create_closing([sale, ticket]),
    }
