"""Sums a range of bills in PostgreSQL. Names are joined after grouping, to the few result rows.

A restore can erase the staff member or the item that a bill names. The bill's own copy of the name
then stands in, through a subquery that PostgreSQL evaluates only for such a row.
"""

from typing import Any

from sqlalchemy import ColumnElement, Label, Select, func, select
from sqlmodel import Session, col

from salpat.bills.models import BillEntry, SaleLineEntry, TicketEntry, VoidEntry
from salpat.bills.queries import is_voided
from salpat.catalog.models import Product, TicketType
from salpat.core import limits
from salpat.core.database import begin_snapshot
from salpat.records.models import StoredRecord
from salpat.reports.schemas import ReportRange, ReportRows
from salpat.reports.scope import ReportScope
from salpat.staff.models import Role, Staff

GroupKeys = tuple[Label[Any], ...]


def get_staff_report(session: Session, staff: Staff, report_range: ReportRange) -> ReportRows:
    """Return the office's rows to an admin, and their own to a clerk."""
    clerk_uid = None if staff.role == Role.ADMIN else staff.uid
    begin_snapshot(session)
    scope = ReportScope(staff.office_id, report_range.start_date, report_range.end_date, clerk_uid)
    return get_report_rows(session, scope)


def get_report_rows(session: Session, scope: ReportScope) -> ReportRows:
    def fetch_rows(query: Select[Any]) -> list[dict[str, Any]]:
        # Pydantic reads a dict several times faster than a row's attributes.
        result = session.connection().execute(query)
        names = list(result.keys())
        return [dict(zip(names, row, strict=True)) for row in result.all()]

    voided_bills = fetch_rows(select_latest_voided_bills(scope))
    return ReportRows.model_validate(
        {
            "takings": fetch_rows(select_takings(scope)),
            "products": fetch_rows(select_product_totals(scope)),
            "tickets": fetch_rows(select_ticket_totals(scope)),
            "voided_bills": voided_bills,
            "void_count": voided_bills[0]["void_count"] if voided_bills else 0,
            "void_total": voided_bills[0]["void_total"] if voided_bills else 0,
        }
    )


def fill_missing_value(column: object, fallback: Select[Any]) -> ColumnElement[Any]:
    return func.coalesce(column, fallback.limit(1).scalar_subquery())


def select_takings(scope: ReportScope) -> Select[Any]:
    keys = (col(BillEntry.business_date), col(BillEntry.clerk_uid), col(BillEntry.payment))
    totals = (
        select(*keys, func.count().label("bill_count"), func.sum(BillEntry.total).label("total"))
        .where(*scope.create_conditions(BillEntry), ~is_voided(scope.office_id, col(BillEntry.id)))
        .group_by(*keys)
        .subquery()
    )
    printed_name = select(col(BillEntry.clerk_name)).where(
        col(BillEntry.office_id) == scope.office_id,
        col(BillEntry.business_date) == totals.c.business_date,
        col(BillEntry.clerk_uid) == totals.c.clerk_uid,
    )
    is_clerk = (col(Staff.uid) == totals.c.clerk_uid) & (col(Staff.office_id) == scope.office_id)
    return (
        select(totals, fill_missing_value(Staff.name, printed_name).label("clerk_name"))
        .outerjoin_from(totals, Staff, is_clerk)
        .order_by(totals.c.business_date)
    )


def select_product_totals(scope: ReportScope) -> Select[Any]:
    keys: GroupKeys = (
        col(SaleLineEntry.product_id).label("item_id"),
        col(SaleLineEntry.unit).label("unit"),
    )
    return select_item_totals(scope, SaleLineEntry, Product, keys, ("qty", "total"))


def select_ticket_totals(scope: ReportScope) -> Select[Any]:
    keys: GroupKeys = (col(TicketEntry.type_id).label("item_id"),)
    summed_names = ("adults", "children", "saarc", "foreigners", "total")
    return select_item_totals(scope, TicketEntry, TicketType, keys, summed_names)


def select_item_totals(
    scope: ReportScope,
    entry: type[SaleLineEntry | TicketEntry],
    item: type[Product | TicketType],
    keys: GroupKeys,
    summed_names: tuple[str, ...],
) -> Select[Any]:
    """Sum the columns `summed_names` of `entry` by `keys` and payment, with the item's names.

    The first key is the item's id, labeled `item_id`.
    """
    sums = [func.sum(getattr(entry, name)).label(name) for name in summed_names]
    totals = (
        select(*keys, col(entry.payment), *sums)
        .where(*scope.create_conditions(entry), ~is_voided(scope.office_id, col(entry.bill_id)))
        .group_by(*keys, col(entry.payment))
        .subquery()
    )
    is_sold_item = (*scope.create_conditions(entry), keys[0].element == totals.c.item_id)
    item_columns = [
        fill_missing_value(
            getattr(item, name), select(getattr(entry, name)).where(*is_sold_item)
        ).label(name)
        for name in ("kind", "name_en", "name_ne")
    ]
    return select(totals, *item_columns).outerjoin_from(
        totals, item, (col(item.id) == totals.c.item_id) & (col(item.office_id) == scope.office_id)
    )


def select_voided_bills(scope: ReportScope) -> Select[Any]:
    """Select each voided bill once, with the void that the server accepted first."""
    # As a join, this would be planned as a scan of every record.
    revision = select(col(StoredRecord.revision)).where(
        col(StoredRecord.id) == VoidEntry.id, col(StoredRecord.office_id) == VoidEntry.office_id
    )
    first_voids = (
        select(VoidEntry)
        .where(col(VoidEntry.office_id) == scope.office_id)
        .distinct(col(VoidEntry.bill_id))
        .order_by(col(VoidEntry.bill_id), revision.scalar_subquery())
        .subquery()
    )
    return (
        select(
            first_voids.c.bill_id,
            col(BillEntry.bill_no),
            col(BillEntry.created_at),
            col(BillEntry.business_date),
            col(BillEntry.clerk_name),
            col(BillEntry.total),
            first_voids.c.reason,
            first_voids.c.admin_name,
            first_voids.c.created_at.label("voided_at"),
        )
        .join_from(first_voids, BillEntry, col(BillEntry.id) == first_voids.c.bill_id)
        .where(*scope.create_conditions(BillEntry))
    )


def select_latest_voided_bills(scope: ReportScope) -> Select[Any]:
    """Each row also carries the count and total of all voided bills in `scope`."""
    return (
        select_voided_bills(scope)
        .add_columns(
            func.count().over().label("void_count"),
            func.sum(BillEntry.total).over().label("void_total"),
        )
        .order_by(col(BillEntry.created_at).desc(), col(BillEntry.id).desc())
        .limit(limits.REPORT_VOID_COUNT)
    )
