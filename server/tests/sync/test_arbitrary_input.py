from collections.abc import Iterator
from typing import Any
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.fake_clock import FakeClock
from dev.records import serialize_record
from salpat.attention.code_check import UPLOAD_GRACE_PERIOD
from tests.sync.phone import Catalog, Phone, create_all_record_types, get_ids
from tests.sync.read_requests import download_workbook, fetch_json

BOUNDARY_VALUES: list[object] = [
    *(None, True, [], {}, "", " ", "a\x00b", "\ud800", "x" * 301, "३"),
    *(-1, 0, 2**31, 2**63, 10**400, 0.0005, 1e308, 5e-324, float("nan"), float("inf")),
    *("NaN", "1e999999999", "1e-999999999", "0001-01-01", "9999-12-31", "2027-02-30"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999-23:59", "2027-01-10T05:00:00"),
    *("99991231-1001-8000-8000-000000000000", "00000000-0000-0000-0000-000000000000"),
    *("BAGH-D01-00000000-0001", "BAGH-D01-99991231-99999999999"),
    *("BAGH-D00-00010101-0000", "BAGH-D999999-99991231-999999999", "\x01\uffff", 500, 10**8),
    *("1970-01-01T00:00:00Z", "2999-12-31T23:59:59.999Z"),
]

any_text = st.text(st.characters(exclude_categories=()))
json_values = st.recursive(
    st.sampled_from(BOUNDARY_VALUES) | st.integers() | st.floats() | any_text,
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(any_text, children, max_size=3)
    ),
    max_leaves=4,
)

# Examples share one office; each creates records with new ids.
shared_office_settings = settings(
    deadline=None, max_examples=60, suppress_health_check=list(HealthCheck)
)


def find_fields(value: object) -> Iterator[tuple[dict[str, Any], str]]:
    """Yield each nested field as its object and key."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield value, key
            yield from find_fields(child)
    elif isinstance(value, list):
        for child in value:
            yield from find_fields(child)


def assert_batch_survives(phone: Phone, catalog: Catalog, records: list[object]) -> None:
    sale = phone.create_grass_sale(catalog)

    outcomes = phone.push_for_outcomes(*records, sale)

    assert (len(outcomes), outcomes[-1]) == (len(records) + 1, "accepted")
    assert sale.id in get_ids(phone.pull_rows()["sales"])


def create_boundary_records(phone: Phone, catalog: Catalog, value: object) -> list[object]:
    """Return a copy of each record type for each of its fields, with that field set to `value`."""
    records: list[object] = []
    for record in create_all_record_types(phone, catalog).values():
        for index in range(len(list(find_fields(serialize_record(record))))):
            pushed_record = serialize_record(record.model_copy(update={"id": uuid4()}))
            container, key = list(find_fields(pushed_record))[index]
            container[key] = value
            records.append(pushed_record)
    return records


@pytest.mark.parametrize("value", BOUNDARY_VALUES, ids=lambda value: ascii(value)[:24])
def test_a_boundary_value_in_any_field_never_fails_the_batch(
    admin_phone: Phone, catalog: Catalog, value: object
) -> None:
    records = create_boundary_records(admin_phone, catalog, value)

    assert_batch_survives(admin_phone, catalog, records)


def test_stored_boundary_values_never_fail_a_later_read(
    admin_phone: Phone, guard_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    for value in BOUNDARY_VALUES:
        admin_phone.push_records(*create_boundary_records(admin_phone, catalog, value))
    clock.advance(UPLOAD_GRACE_PERIOD)

    assert guard_phone.pull_rows()["passes"]
    for path in ("/bills", "/closings", "/attention"):
        page = fetch_json(admin_phone, path, limit=5)
        while page["nextCursor"]:
            page = fetch_json(admin_phone, path, limit=50, before=page["nextCursor"])
    for date in ("1970-01-01", "2027-01-10", "3000-01-01"):
        dates = {"startDate": date, "endDate": date}
        assert fetch_json(admin_phone, "/reports", **dates)["takings"]
        assert download_workbook(admin_phone, **dates)["Bill register"].max_row > 2


@shared_office_settings
@given(data=st.data())
def test_arbitrary_fields_never_fail_the_batch(
    admin_phone: Phone, catalog: Catalog, data: st.DataObject
) -> None:
    records: list[object] = [data.draw(json_values)]
    for record in create_all_record_types(admin_phone, catalog).values():
        pushed_record = serialize_record(record)
        fields = list(find_fields(pushed_record))
        container, key = fields[data.draw(st.integers(0, len(fields) - 1))]
        container[data.draw(st.just(key) | any_text)] = data.draw(json_values)
        records.append(pushed_record)

    assert_batch_survives(admin_phone, catalog, records)


@shared_office_settings
@given(suffix=st.text(min_size=1) | st.integers(min_value=0).map(str), has_scope=st.booleans())
def test_an_unreadable_cursor_restarts_the_pull(
    clerk_phone: Phone, suffix: str, has_scope: bool
) -> None:
    cursor = clerk_phone.pull_page()["cursor"]
    clerk_phone.cursor = cursor + suffix if has_scope else suffix

    page = clerk_phone.pull_page()

    assert (page["isRestart"], page["cursor"]) == (True, cursor)
