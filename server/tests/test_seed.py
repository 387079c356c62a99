import json
from collections import Counter
from collections.abc import Iterator
from datetime import UTC, date, datetime
from uuid import UUID

import pytest
from sqlmodel import Session, select

from dev.codes import create_code_id, create_qr_payload
from dev.databases import create_temporary_database
from dev.seed import seed_example_office
from salpat.bills.models import BillEntry
from salpat.chhapans.models import Chhapan
from salpat.core.database import create_database_engine, open_session
from salpat.core.settings import DatabaseSettings
from salpat.scans.models import ScanEntry
from tests.support import START_TIME, VECTOR_DIRECTORY

JUST_AFTER_MIDNIGHT = datetime(2027, 1, 9, 18, 16, tzinfo=UTC)


@pytest.fixture(scope="module", params=[START_TIME, JUST_AFTER_MIDNIGHT], ids=str)
def seed_time(request: pytest.FixtureRequest) -> datetime:
    time: datetime = request.param
    return time


@pytest.fixture(scope="module")
def seeded_session(seed_time: datetime) -> Iterator[Session]:
    with create_temporary_database() as database_url:
        engine = create_database_engine(DatabaseSettings(database_url=database_url))
        with open_session(engine) as session:
            seed_example_office(session, seed_time)
            yield session
        engine.dispose()


def test_has_seven_days_of_bills_up_to_now(seeded_session: Session, seed_time: datetime) -> None:
    bills = seeded_session.exec(select(BillEntry)).all()

    assert {bill.business_date for bill in bills} == {date(2027, 1, day) for day in range(4, 11)}
    assert max(bill.created_at for bill in bills) <= seed_time


def test_has_open_nearly_empty_closed_and_oversold_chhapans(seeded_session: Session) -> None:
    chhapans = seeded_session.exec(select(Chhapan))

    assert sorted(chhapan.remaining_cft for chhapan in chhapans) == [-6, 0, 2.25, 80.5, 89.25]


def test_has_one_duplicate_entry(seeded_session: Session) -> None:
    entry_counts = Counter(seeded_session.exec(select(ScanEntry.code_id)))

    assert [count for count in entry_counts.values() if count > 1] == [2]


def test_signs_codes_as_the_app_does() -> None:
    vectors = json.loads((VECTOR_DIRECTORY / "qr-payload.json").read_bytes())
    ticket = vectors["valid"][0]

    payload = create_qr_payload(
        vectors["officeCode"], vectors["officeSecret"], "T", UUID(ticket["id"])
    )

    assert payload == ticket["payload"]


def test_code_id_is_a_version_8_uuid_with_date_kind_and_count() -> None:
    code_id = create_code_id(date(2027, 1, 10), kind_index=2, count=4)

    assert (code_id.version, str(code_id)[:13]) == (8, "20270110-3004")
