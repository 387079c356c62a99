from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import event
from sqlmodel import Session

from dev.fake_clock import FakeClock
from dev.records import serialize_record
from salpat.customers.models import Customer
from salpat.customers.schemas import CustomerRow
from salpat.edits.schemas import CustomerEdit
from salpat.installations.models import Installation
from salpat.offices.models import Office, generate_sync_epoch
from salpat.offices.revisions import allocate_revisions
from salpat.staff.models import Role, Staff
from salpat.sync.changes import MAX_REVISION_SCAN
from salpat.sync.push import push_batch
from tests.support import START_TIME, AccountFactory
from tests.sync.phone import Catalog, CreatePhone, Phone, get_ids, update_staff_row


def test_an_idle_pull_is_empty_and_under_one_kilobyte(clerk_phone: Phone, catalog: Catalog) -> None:
    assert clerk_phone.pull_page()["isRestart"]

    page = clerk_phone.pull_page()

    assert not any([page["isRestart"], page["hasMore"], *page["rows"].values()])
    assert len(str(page)) < 1024


@pytest.mark.parametrize("skipped_revision_count", [0, MAX_REVISION_SCAN])
@pytest.mark.parametrize("role", Role)
def test_any_page_size_returns_each_row_once(
    accounts: AccountFactory,
    create_phone: CreatePhone,
    admin_phone: Phone,
    catalog: Catalog,
    session: Session,
    role: Role,
    skipped_revision_count: int,
) -> None:
    phone = create_phone(accounts.create_staff(admin_phone.office, role))
    for _ in range(4):
        sale = admin_phone.create_grass_sale(catalog)
        customer = admin_phone.create_edit(CustomerEdit, catalog.customer.changes)
        closing = admin_phone.create_closing([sale])
        admin_phone.push_accepted(sale, customer, admin_phone.create_scan(sale), closing)
    expected_rows = replace(phone).pull_rows()
    allocate_revisions(session, phone.office.id, skipped_revision_count)
    session.commit()

    for limit in (1, 3, 500):
        assert replace(phone).pull_rows(limit) == expected_rows
    assert len(expected_rows["scans"]) == 4


def test_a_pulled_customer_equals_its_schema(
    clerk_phone: Phone, catalog: Catalog, session: Session
) -> None:
    key = {"id": catalog.customer.entity_id, "office_id": clerk_phone.office.id}
    customer = session.get_one(Customer, key)
    customer.name, customer.phone = 'सीता "\\', None
    customer.created_at = START_TIME + timedelta(hours=13, microseconds=45_999)
    session.commit()

    expected_row = CustomerRow.model_validate(customer).model_dump(mode="json")
    assert clerk_phone.pull_rows()["customers"] == [expected_row]


def test_a_page_holds_at_most_limit_rows(clerk_phone: Phone, catalog: Catalog) -> None:
    page = clerk_phone.pull_page(limit=3)

    assert (sum(len(rows) for rows in page["rows"].values()), page["hasMore"]) == (3, True)


@pytest.mark.parametrize(("days_later", "expected_count"), [(7, 1), (8, 0)])
def test_records_leave_the_pull_after_seven_days(
    admin_phone: Phone, catalog: Catalog, clock: FakeClock, days_later: int, expected_count: int
) -> None:
    sale = admin_phone.create_grass_sale(catalog)
    admin_phone.push_accepted(sale, admin_phone.create_scan(sale), admin_phone.create_void(sale))
    clock.advance(timedelta(days=days_later))

    rows = admin_phone.pull_rows()

    assert [len(rows[table]) for table in ("sales", "scans", "voids")] == [expected_count] * 3
    assert len(rows["products"]) == 2


def test_a_ticket_and_its_void_stay_until_after_the_visit_date(
    admin_phone: Phone, guard_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    ticket = admin_phone.create_jungle_pass(catalog, days_ahead=30)
    admin_phone.push_accepted(ticket, admin_phone.create_void(ticket))
    clock.advance(timedelta(days=37))

    rows = guard_phone.pull_rows()

    assert (len(rows["passes"]), len(rows["voids"])) == (1, 1)


def test_a_void_from_a_wrong_clock_stays_as_long_as_its_bill(
    admin_phone: Phone, catalog: Catalog
) -> None:
    sale = admin_phone.create_timber_sale(catalog, "1")
    void = replace(admin_phone, clock=lambda: START_TIME.replace(year=2010)).create_void(sale)
    admin_phone.push_accepted(sale, void)

    assert get_ids(admin_phone.pull_rows()["voids"]) == [void.id]


def test_a_bill_older_than_the_window_is_pulled_again_with_its_void(
    admin_phone: Phone, clerk_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    sale = clerk_phone.create_grass_sale(catalog)
    clerk_phone.push_accepted(sale)
    (pulled_sale,) = clerk_phone.pull_rows()["sales"]
    clock.advance(timedelta(days=8))

    admin_phone.push_accepted(admin_phone.create_void(sale))

    rows = clerk_phone.pull_rows()
    assert (rows["sales"], len(rows["voids"])) == ([pulled_sale], 1)


def test_field_case_9_a_ticket_pushed_hours_late_is_in_the_next_pull(
    clerk_phone: Phone, guard_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    ticket = clerk_phone.create_jungle_pass(catalog)
    clock.advance(timedelta(hours=6))
    guard_phone.pull_rows()

    clerk_phone.push_accepted(ticket)

    assert get_ids(guard_phone.pull_rows()["passes"]) == [ticket.id]


def test_field_case_9_a_void_that_commits_after_a_pull_is_in_the_next(
    admin_phone: Phone, guard_phone: Phone, catalog: Catalog, session: Session
) -> None:
    void = admin_phone.create_void(admin_phone.create_jungle_pass(catalog))
    rows_before_commit = {}
    event.listen(
        session, "before_commit", lambda _: rows_before_commit.update(guard_phone.pull_rows())
    )

    batch = [serialize_record(void)]
    push_batch(session, admin_phone.staff, admin_phone.installation_id, batch, START_TIME)

    assert rows_before_commit["voids"] == []
    assert get_ids(guard_phone.pull_rows()["voids"]) == [void.id]


def test_concurrent_writers_lose_no_row_for_a_puller(
    clerk_phone: Phone, admin_phone: Phone, catalog: Catalog
) -> None:
    sales = [clerk_phone.create_timber_sale(catalog, "0.125") for _ in range(64)]
    pulled_sales, chhapans = [], []

    with ThreadPoolExecutor(8) as executor:
        pushes = [executor.submit(clerk_phone.push_accepted, sale) for sale in sales]
        is_last_pull = False
        while not is_last_pull:
            is_last_pull = all(push.done() for push in pushes)
            rows = admin_phone.pull_rows(limit=5)
            pulled_sales += rows["sales"]
            chhapans += rows["chhapans"]

    assert sorted(get_ids(pulled_sales)) == sorted(sale.id for sale in sales)
    assert chhapans[-1]["remainingCft"] == 2


def test_field_case_11_a_guard_who_becomes_a_clerk_pulls_the_price_list(
    guard_phone: Phone, catalog: Catalog, session: Session, clock: FakeClock
) -> None:
    guard_phone.pull_rows()
    clock.advance(timedelta(days=30))
    update_staff_row(session, guard_phone.staff, role=Role.CLERK)

    page = guard_phone.pull_page()

    assert (page["role"], page["isRestart"]) == ("clerk", True)
    tables = ("products", "ticketTypes", "customers", "chhapans")
    assert [len(page["rows"][table]) for table in tables] == [2, 1, 1, 1]


@pytest.mark.parametrize("previous_role", Role)
def test_field_case_11_a_clerk_on_a_colleagues_phone_restarts_the_pull(
    accounts: AccountFactory, create_phone: CreatePhone, clerk_phone: Phone, previous_role: Role
) -> None:
    previous_phone = create_phone(accounts.create_staff(clerk_phone.office, previous_role))
    clerk_phone.cursor = previous_phone.pull_page()["cursor"]

    assert clerk_phone.pull_page()["isRestart"]


def test_a_new_epoch_restarts_the_pull(clerk_phone: Phone, session: Session) -> None:
    clerk_phone.pull_rows()
    epoch = generate_sync_epoch()
    session.get_one(Office, clerk_phone.office.id).sync_epoch = epoch
    session.commit()

    page = clerk_phone.pull_page()

    assert (page["isRestart"], page["epoch"]) == (True, epoch)


def test_field_case_19_keeps_an_entry_on_a_voided_ticket_in_any_order(
    admin_phone: Phone, guard_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    ticket = admin_phone.create_jungle_pass(catalog)
    void = admin_phone.create_void(ticket)
    clock.advance(timedelta(minutes=10))
    scan = guard_phone.create_scan(ticket)

    guard_phone.push_accepted(scan)
    admin_phone.push_accepted(void, ticket)

    rows = admin_phone.pull_rows()
    assert (get_ids(rows["voids"]), get_ids(rows["scans"])) == ([void.id], [scan.id])


def test_records_the_last_sync(clerk_phone: Phone, session: Session) -> None:
    clerk_phone.pull_page()

    installation_key = (clerk_phone.office.id, clerk_phone.installation_id)
    assert session.get_one(Installation, installation_key).last_sync_at == START_TIME
    assert session.get_one(Staff, clerk_phone.staff.uid).last_sync_at == START_TIME


def test_a_pull_renews_an_aged_token_for_another_90_days(
    clerk_phone: Phone, clock: FakeClock
) -> None:
    assert clerk_phone.pull_page()["renewedToken"] is None
    clock.advance(timedelta(days=8))

    clerk_phone.token = clerk_phone.pull_page()["renewedToken"]
    clock.advance(timedelta(days=89))

    assert clerk_phone.pull_page()["role"] == "clerk"
