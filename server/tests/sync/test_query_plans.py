"""Counts the rows that PostgreSQL reads, which unlike a duration is the same on every machine."""

from decimal import Decimal

import pytest
from sqlalchemy import event, text
from sqlmodel import Session

from dev import example_data
from dev.databases import create_temporary_database
from dev.fake_clock import FakeClock
from dev.records import RecordFactory, SaleItem, serialize_record
from salpat.core import limits
from salpat.core.database import create_database_engine
from salpat.core.settings import Settings
from salpat.edits.schemas import ProductEdit
from salpat.records.schemas import Record
from salpat.staff.models import Role
from salpat.sync.push import push_batch
from tests.support import AccountFactory

# PostgreSQL caches a generic plan after five executions.
SMALL_PUSH_COUNT = 8
MAX_READ_ROWS_PER_SALE = 20
READ_ROW_COUNT_QUERY = text(
    "SELECT sum(seq_tup_read + idx_tup_fetch) FROM pg_stat_xact_user_tables "
    "WHERE relname IN ('records', 'bills')"
)


@pytest.mark.parametrize("is_analyzed", [False, True])
def test_a_full_push_after_small_ones_reads_a_linear_number_of_rows(
    settings: Settings, clock: FakeClock, is_analyzed: bool
) -> None:
    read_row_counts: list[int] = []
    with create_temporary_database() as database_url:
        engine = create_database_engine(settings.model_copy(update={"database_url": database_url}))
        accounts = AccountFactory(engine, settings, clock)
        office = accounts.create_office()
        admin = accounts.create_staff(office, Role.ADMIN)
        phone = RecordFactory(office, admin.staff, admin.installation_id, admin.device_short, clock)
        grass = phone.create_edit(ProductEdit, example_data.GRASS)

        with engine.connect() as connection, Session(connection, expire_on_commit=False) as session:

            def push_records(*records: Record) -> None:
                batch = [serialize_record(record) for record in records]
                push_batch(session, admin.staff, admin.installation_id, batch, clock())

            def push_sales(count: int) -> None:
                items = [SaleItem(grass, Decimal(1))]
                push_records(*(phone.create_sale(items) for _ in range(count)))

            push_records(grass)
            if is_analyzed:
                session.connection().execute(text("ANALYZE"))
            for _ in range(SMALL_PUSH_COUNT):
                push_sales(1)
            event.listen(
                session,
                "before_commit",
                lambda _: read_row_counts.append(session.scalar(READ_ROW_COUNT_QUERY)),
            )
            push_sales(limits.PUSH_BATCH_SIZE)
        engine.dispose()

    assert 0 < read_row_counts[0] < MAX_READ_ROWS_PER_SALE * limits.PUSH_BATCH_SIZE
