"""Timber stock by species and by chhapan. Opening is the volume less all earlier sales."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func
from sqlmodel import Session, col, select
from xlsxwriter import Workbook

from salpat.bills.history import get_bill_history
from salpat.bills.models import SaleLineEntry
from salpat.bills.queries import is_voided
from salpat.bills.schemas import HistoryQuery
from salpat.chhapans.models import Chhapan
from salpat.core.business_date import get_business_date
from salpat.core.schema import MIN_INSTANT
from salpat.reports.models import Language
from salpat.reports.scope import ReportScope
from salpat.reports.workbook.sheet import CellType, CellValue, Column, Sheet, create_summed_columns
from salpat.reports.workbook.species import get_species_name

STOCK_COLUMNS = [
    *create_summed_columns(CellType.QUANTITY, "opening_cft", "sold_cft", "remaining_cft"),
    Column("amount", CellType.MONEY, is_summed=True),
]


@dataclass
class Stock:
    chhapan: Chhapan
    opening_cft: Decimal
    sold_cft: Decimal = Decimal(0)
    amount: int = 0
    is_recorded: bool = True


def write_timber(
    workbook: Workbook, session: Session, scope: ReportScope, language: Language
) -> None:
    sheet = Sheet(workbook, language, "timber", (22, 22, 20, 20, 22, 18, 24))
    stocks = [stock for stock in load_stocks(session, scope) if is_in_range(stock, scope)]
    stocks_by_species: dict[str, list[Stock]] = defaultdict(list)
    for stock in stocks:
        stocks_by_species[stock.chhapan.species.casefold()].append(stock)

    sheet.write_table(
        [Column("mark_no"), Column("species"), *STOCK_COLUMNS, Column("remarks")],
        (
            (
                stock.chhapan.mark_no,
                get_species_name(stock.chhapan.species, language),
                *sum_stocks([stock]),
                get_remark(sheet, stock, scope),
            )
            for stock in stocks
        ),
        is_header_frozen=True,
    )
    sheet.write_table(
        [
            Column("species"),
            *create_summed_columns(CellType.COUNT, "chhapan_count"),
            *STOCK_COLUMNS,
        ],
        (
            (get_species_name(group[0].chhapan.species, language), len(group), *sum_stocks(group))
            for group in stocks_by_species.values()
        ),
    )


def load_stocks(session: Session, scope: ReportScope) -> list[Stock]:
    chhapans = session.exec(
        select(Chhapan)
        .where(Chhapan.office_id == scope.office_id)
        .order_by(func.lower(Chhapan.species), col(Chhapan.mark_no))
    )
    stocks = {chhapan.id: Stock(chhapan, chhapan.volume_cft) for chhapan in chhapans}
    line = SaleLineEntry
    is_earlier = (col(line.business_date) < scope.start_date).label("is_earlier")
    sales = session.exec(
        select(line.chhapan_id, is_earlier, func.sum(line.qty), func.sum(line.total))
        .where(
            line.office_id == scope.office_id,
            col(line.chhapan_id).is_not(None),
            line.business_date <= scope.end_date,
            ~is_voided(scope.office_id, col(line.bill_id)),
        )
        .group_by(col(line.chhapan_id), is_earlier)
    )
    for chhapan_id, is_before_range, sold_cft, amount in sales:
        if chhapan_id is None:
            continue
        if chhapan_id not in stocks:
            stocks[chhapan_id] = load_unrecorded_stock(session, scope.office_id, chhapan_id)
        stock = stocks[chhapan_id]
        if is_before_range:
            stock.opening_cft -= sold_cft
        else:
            stock.sold_cft, stock.amount = sold_cft, int(amount)
    return list(stocks.values())


def load_unrecorded_stock(session: Session, office_id: UUID, chhapan_id: UUID) -> Stock:
    """Describe a chhapan that a restore erased, from its latest sale. Its volume is unknown."""
    (sale,) = get_bill_history(
        session, office_id, HistoryQuery(chhapan_id=chhapan_id, limit=1)
    ).sales
    line = next(line for line in sale.lines if line.chhapan_id == chhapan_id)
    chhapan = Chhapan(
        id=chhapan_id,
        office_id=office_id,
        revision=0,
        created_at=MIN_INSTANT,
        mark_no=line.mark_no or "",
        species=line.species or "",
        volume_cft=Decimal(0),
        retired_at=None,
    )
    return Stock(chhapan, chhapan.volume_cft, is_recorded=False)


def is_in_range(stock: Stock, scope: ReportScope) -> bool:
    """Leave out a chhapan that was emptied or retired before the range, or recorded after it."""
    if stock.sold_cft > 0:
        return True
    retired_at = stock.chhapan.retired_at
    return (
        stock.opening_cft != 0
        and get_business_date(stock.chhapan.created_at) <= scope.end_date
        and (retired_at is None or get_business_date(retired_at) >= scope.start_date)
    )


def sum_stocks(stocks: Sequence[Stock]) -> list[CellValue]:
    """Return the cells of `STOCK_COLUMNS`."""
    opening_cft = sum(stock.opening_cft for stock in stocks)
    sold_cft = sum(stock.sold_cft for stock in stocks)
    return [opening_cft, sold_cft, opening_cft - sold_cft, sum(stock.amount for stock in stocks)]


def get_remark(sheet: Sheet, stock: Stock, scope: ReportScope) -> str | None:
    retired_at = stock.chhapan.retired_at
    if not stock.is_recorded:
        return sheet.get_label("unrecorded")
    if stock.sold_cft > stock.opening_cft:
        return sheet.get_label("oversold")
    if retired_at is not None and get_business_date(retired_at) <= scope.end_date:
        return sheet.get_label("retired")
    return None
