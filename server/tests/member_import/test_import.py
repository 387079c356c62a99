from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from io import BytesIO
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from openpyxl import load_workbook
from sqlmodel import Session, col, select

from salpat.core import limits
from salpat.customers.models import Customer
from salpat.edits.models import EditEntry
from salpat.member_import.register import read_register
from salpat.records.models import Document
from tests.member_import.files import (
    HEADER,
    MEMBERS,
    Rows,
    encode_csv,
    encode_xlsx,
    generate_members,
)
from tests.support import SignedInStaff

SITA, RAM = MEMBERS
PREVIEW_PATH = "/member-imports/preview"
IMPORT_PATH = "/member-imports"


def upload_file(client: TestClient, staff: SignedInStaff, path: str, content: bytes) -> Response:
    return client.post(
        path,
        params={"installationId": str(staff.installation_id)},
        files={"file": ("register", content)},
        headers=staff.headers,
    )


def import_rows(client: TestClient, admin: SignedInStaff, rows: Rows) -> Document:
    return dict(upload_file(client, admin, IMPORT_PATH, encode_csv([HEADER, *rows])).json())


def preview_rows(client: TestClient, admin: SignedInStaff, rows: Rows) -> Document:
    return dict(upload_file(client, admin, PREVIEW_PATH, encode_csv([HEADER, *rows])).json())


def list_customers(session: Session, staff: SignedInStaff) -> list[Customer]:
    query = select(Customer).where(Customer.office_id == staff.office_id)
    return list(session.exec(query.order_by(col(Customer.revision))))


def test_a_preview_groups_the_rows_and_saves_nothing(
    client: TestClient, session: Session, admin: SignedInStaff
) -> None:
    import_rows(client, admin, [SITA])

    preview = preview_rows(client, admin, [SITA, RAM, ["216", "", "5"]])

    assert {
        status: [row["rowNumber"] for row in preview[status]["rows"]]
        for status in ("existing", "new", "faulty")
    } == {"existing": [2], "new": [3], "faulty": [4]}
    assert len(list_customers(session, admin)) == 1


def test_imported_members_reach_a_clerk_through_the_pull(
    client: TestClient, admin: SignedInStaff, clerk: SignedInStaff
) -> None:
    import_rows(client, admin, MEMBERS)

    params = {"installationId": str(clerk.installation_id)}
    rows = client.get("/sync/pull", params=params, headers=clerk.headers).json()["rows"]

    fields = ("memberNo", "name", "ward", "phone", "address")
    assert [[row[field] for field in fields] for row in rows["customers"]] == MEMBERS
    assert all(row["memberOfCfug"] for row in rows["customers"])


def test_each_imported_member_has_an_edit_by_the_admin_at_its_revision(
    client: TestClient, session: Session, admin: SignedInStaff
) -> None:
    import_rows(client, admin, MEMBERS)

    edits = session.exec(select(EditEntry).where(EditEntry.office_id == admin.office_id))

    assert {(e.entity_id, e.revision, e.changes["name"], e.author_uid) for e in edits} == {
        (customer.id, customer.revision, customer.name, admin.uid)
        for customer in list_customers(session, admin)
    }


def test_importing_twice_adds_nothing(client: TestClient, admin: SignedInStaff) -> None:
    rows = [*MEMBERS, ["", "Gita Bote"], ["", "Gita Bote", "7"], ["216", ""]]

    first, second = (import_rows(client, admin, rows) for _ in range(2))

    assert first == {"addedCount": 4, "existingCount": 0, "faultyCount": 1}
    assert second == {"addedCount": 0, "existingCount": 4, "faultyCount": 1}


def test_two_concurrent_imports_add_each_member_once(
    client: TestClient, admin: SignedInStaff
) -> None:
    with ThreadPoolExecutor() as executor:
        results = executor.map(lambda _: import_rows(client, admin, MEMBERS), range(2))

    assert sorted(result["addedCount"] for result in results) == [0, 2]


def test_a_member_edited_after_an_import_is_not_added_again(
    client: TestClient, session: Session, admin: SignedInStaff
) -> None:
    rows = [["", "Gita Bote"]]
    import_rows(client, admin, rows)
    list_customers(session, admin)[0].name = "Geeta Bote"
    session.commit()

    assert import_rows(client, admin, rows)["addedCount"] == 0


@pytest.mark.parametrize(
    ("stored_row", "row", "expected_status"),
    [
        (SITA, ["०२१४", "SITA  CHAUDHARY"], "existing"),
        (SITA, ["", "Sita Chaudhary", "", "+977 984-5012345"], "existing"),
        (["", "Sita Chaudhary", "", "9845012345"], SITA, "existing"),
        (["", "Sita Chaudhary"], SITA, "new"),
        (SITA, ["300", *SITA[1:]], "new"),
        (SITA, ["214", "Gita Bote", "7"], "new"),
        (SITA, ["214", "Gita Bote", "5"], "faulty"),
        (SITA, ["214", "Gita Bote"], "faulty"),
    ],
)
def test_a_row_matches_a_customer_by_name_with_member_number_or_phone(
    client: TestClient,
    admin: SignedInStaff,
    stored_row: list[str],
    row: list[str],
    expected_status: str,
) -> None:
    import_rows(client, admin, [stored_row])

    assert preview_rows(client, admin, [row])[expected_status]["count"] == 1


def test_a_repeated_row_names_the_earlier_one(client: TestClient, admin: SignedInStaff) -> None:
    [row] = preview_rows(client, admin, [SITA, RAM, SITA])["faulty"]["rows"]

    assert (row["fault"]["cause"], row["fault"]["otherRowNumber"]) == ("repeated_row", 2)


def test_the_members_of_another_office_do_not_count_as_existing(
    client: TestClient, admin: SignedInStaff, other_admin: SignedInStaff
) -> None:
    import_rows(client, other_admin, MEMBERS)

    assert import_rows(client, admin, MEMBERS)["addedCount"] == 2


def test_a_workbook_at_the_row_limit_is_imported_whole(
    client: TestClient, admin: SignedInStaff
) -> None:
    content = encode_xlsx([HEADER, *generate_members(limits.IMPORT_ROW_COUNT)])

    result = upload_file(client, admin, IMPORT_PATH, content).json()

    assert result["addedCount"] == limits.IMPORT_ROW_COUNT


def test_a_refused_file_answers_422_with_its_problem(
    client: TestClient, admin: SignedInStaff
) -> None:
    response = upload_file(client, admin, IMPORT_PATH, encode_csv(MEMBERS))

    assert response.status_code == 422
    assert response.json()["error"]["code"] == "invalid_import_file"
    assert response.json()["problem"] == {
        "cause": "no_name_column",
        "rowNumber": None,
        "header": None,
    }


def test_an_oversized_upload_answers_413(client: TestClient, admin: SignedInStaff) -> None:
    content = bytes(limits.IMPORT_FILE_BYTES * 2)

    assert upload_file(client, admin, PREVIEW_PATH, content).status_code == 413


def test_an_import_from_an_unknown_installation_is_refused(
    client: TestClient, admin: SignedInStaff
) -> None:
    result = import_rows(client, replace(admin, installation_id=uuid4()), MEMBERS)

    assert result["error"]["code"] == "invalid_request"


@pytest.mark.parametrize("path", [PREVIEW_PATH, IMPORT_PATH])
def test_only_an_admin_may_import(client: TestClient, clerk: SignedInStaff, path: str) -> None:
    assert upload_file(client, clerk, path, encode_csv([HEADER, SITA])).status_code == 403


@pytest.mark.parametrize("language", ["en", "ne"])
def test_a_filled_template_is_read_with_all_its_columns(
    client: TestClient, admin: SignedInStaff, language: str
) -> None:
    response = client.get(
        "/member-imports/template", params={"language": language}, headers=admin.headers
    )
    template_rows = load_workbook(BytesIO(response.content)).worksheets[0].values

    [row] = read_register(encode_xlsx([*template_rows, SITA])).rows

    assert [row.member_no, row.name, row.ward, row.phone, row.address] == SITA
