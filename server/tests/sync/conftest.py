from random import Random

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from dev import example_data
from dev.fake_clock import FakeClock
from salpat.edits.schemas import ChhapanEdit, CustomerEdit, ProductEdit, TicketTypeEdit
from salpat.offices.models import Office
from salpat.sync.recovery import start_office_recovery
from tests.support import SignedInStaff
from tests.sync.phone import Catalog, CreatePhone, Phone


@pytest.fixture
def create_phone(client: TestClient, session: Session, clock: FakeClock) -> CreatePhone:
    def create_member_phone(member: SignedInStaff) -> Phone:
        office = session.get_one(Office, member.office_id)
        session.close()
        return Phone(
            office,
            member.staff,
            member.installation_id,
            member.device_short,
            clock,
            client=client,
            token=member.token,
        )

    return create_member_phone


@pytest.fixture
def admin_phone(create_phone: CreatePhone, admin: SignedInStaff) -> Phone:
    return create_phone(admin)


@pytest.fixture
def clerk_phone(create_phone: CreatePhone, clerk: SignedInStaff) -> Phone:
    return create_phone(clerk)


@pytest.fixture
def guard_phone(create_phone: CreatePhone, guard: SignedInStaff) -> Phone:
    return create_phone(guard)


@pytest.fixture
def other_office_phone(create_phone: CreatePhone, other_admin: SignedInStaff) -> Phone:
    return create_phone(other_admin)


@pytest.fixture
def catalog(admin_phone: Phone) -> Catalog:
    customer_fields = example_data.generate_customer(Random(0), "श्रीकृष्ण चौधरी", 0)
    chhapan_fields = example_data.create_chhapan_fields("A-12", "10")
    catalog = Catalog(
        grass=admin_phone.create_edit(ProductEdit, example_data.GRASS),
        sal_wood=admin_phone.create_edit(ProductEdit, example_data.SAL_WOOD),
        jungle_pass=admin_phone.create_edit(TicketTypeEdit, example_data.JUNGLE_PASS),
        customer=admin_phone.create_edit(CustomerEdit, customer_fields),
        chhapan=admin_phone.create_edit(ChhapanEdit, chhapan_fields),
    )
    admin_phone.push_accepted(*vars(catalog).values())
    return catalog


@pytest.fixture
def backup_revision(session: Session, office: Office, catalog: Catalog, clock: FakeClock) -> int:
    """Start the office's recovery, and return the last revision that its backup held."""
    restored_office = session.get_one(Office, office.id, populate_existing=True)
    revision = restored_office.revision_counter
    start_office_recovery(session, restored_office, clock.now)
    session.commit()
    return revision
