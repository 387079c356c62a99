from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlmodel import Session, col

from salpat.core.errors import ErrorCode, InvalidInputError
from salpat.customers.models import Customer
from salpat.edits.changes import CustomerChanges
from salpat.edits.schemas import CustomerEdit
from salpat.edits.service import insert_new_entities
from salpat.installations.service import get_signed_in_staff_uids
from salpat.member_import.matching import Classification, Person, classify_rows
from salpat.member_import.register import Register, read_register
from salpat.member_import.schemas import ImportPreview, ImportResult, ImportRow, ImportRowGroup
from salpat.offices.revisions import lock_office
from salpat.records.log import Upload
from salpat.records.models import EntityType
from salpat.staff.models import Staff

MAX_PREVIEW_ROW_COUNT = 500


def classify_register(session: Session, office_id: UUID, register: Register) -> Classification:
    query = select(
        col(Customer.id),
        col(Customer.name),
        col(Customer.member_no),
        col(Customer.ward),
        col(Customer.phone),
        col(Customer.address),
    ).where(col(Customer.office_id) == office_id)
    customers = {row.id: Person(*row[1:]) for row in session.connection().execute(query)}
    return classify_rows(office_id, register.rows, customers)


def create_row_group(rows: Sequence[ImportRow]) -> ImportRowGroup:
    return ImportRowGroup(count=len(rows), rows=list(rows[:MAX_PREVIEW_ROW_COUNT]))


def preview_import(session: Session, office_id: UUID, content: bytes) -> ImportPreview:
    register = read_register(content)
    classification = classify_register(session, office_id, register)
    return ImportPreview(
        new=create_row_group(list(classification.new_rows_by_id.values())),
        existing=create_row_group(classification.existing_rows),
        faulty=create_row_group(classification.faulty_rows),
        ignored_headers=list(dict.fromkeys(register.ignored_headers)),
        ignored_sheet_names=register.ignored_sheet_names,
    )


def create_edit(admin: Staff, customer_id: UUID, row: ImportRow, now: datetime) -> CustomerEdit:
    return CustomerEdit(
        id=uuid4(),
        office_id=admin.office_id,
        entity_type=EntityType.CUSTOMER,
        entity_id=customer_id,
        changes=CustomerChanges(
            name=row.name,
            phone=row.phone,
            address=row.address,
            member_of_cfug=True,
            member_no=row.member_no,
            ward=row.ward,
        ),
        author_uid=admin.uid,
        created_at=now,
    )


def import_register(
    session: Session, admin: Staff, installation_id: UUID, content: bytes, now: datetime
) -> ImportResult:
    """Add the new rows in one transaction. The office's lock makes a concurrent repeat add none."""
    if admin.uid not in get_signed_in_staff_uids(session, admin.office_id, installation_id):
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, "The caller has not signed in on installationId."
        )
    register = read_register(content)
    lock_office(session, admin.office_id)
    classification = classify_register(session, admin.office_id, register)
    edits = [
        create_edit(admin, customer_id, row, now)
        for customer_id, row in classification.new_rows_by_id.items()
    ]
    upload = Upload(uploader_uid=admin.uid, installation_id=installation_id, received_at=now)
    insert_new_entities(session, admin.office_id, EntityType.CUSTOMER, edits, upload)
    session.commit()
    return ImportResult(
        added_count=len(edits),
        existing_count=len(classification.existing_rows),
        faulty_count=len(classification.faulty_rows),
    )
