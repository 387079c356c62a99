"""Every route and every record type, for every kind of caller."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from enum import StrEnum
from typing import Any
from uuid import uuid4

import pytest
from fastapi import FastAPI, WebSocketDisconnect
from fastapi.routing import iter_route_contexts
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlmodel import Session

from dev.records import serialize_record
from salpat.edits.schemas import EditBase
from salpat.records.models import Document, EntityType, RecordType
from salpat.staff.models import Role
from tests.account_requests import build_sign_in_body, create_account_headers, sign_in
from tests.member_import.files import HEADER, MEMBERS, encode_csv
from tests.support import AccountFactory, generate_email, generate_office_code
from tests.sync.phone import Catalog, CreatePhone, Phone, create_all_record_types, update_staff_row
from tests.test_logo import RED_IMAGE


class Caller(StrEnum):
    NO_TOKEN = "no token"
    DEACTIVATED = "deactivated admin"
    # The admin's short-lived token from sign-in, which names no office.
    ACCOUNT = "account token"
    OTHER_OFFICE = "admin of another office"
    GUARD = "guard"
    CLERK = "clerk"
    ADMIN = "admin"


OK = "ok"
NO_SESSION = "401 invalid_token"
WRONG_ROLE = "403 role_not_allowed"
INACTIVE = "403 staff_deactivated"
HIDDEN = "404 not_found"
Outcomes = dict[Caller, str]
# Keyword arguments of `TestClient.request`.
RequestOptions = dict[str, Any]


def create_outcomes(*outcomes: str) -> Outcomes:
    return dict(zip(Caller, outcomes, strict=True))


# The columns follow `Caller`. Another office's `OK` must also reveal nothing of this office.
PUBLIC = create_outcomes(OK, OK, OK, OK, OK, OK, OK)
ANY_TOKEN = create_outcomes(NO_SESSION, INACTIVE, OK, OK, OK, OK, OK)
ACCOUNT_ONLY = dict.fromkeys(Caller, NO_SESSION) | {Caller.ACCOUNT: OK}
ANY_STAFF = create_outcomes(NO_SESSION, INACTIVE, NO_SESSION, OK, OK, OK, OK)
COUNTER = create_outcomes(NO_SESSION, INACTIVE, NO_SESSION, OK, WRONG_ROLE, OK, OK)
ADMIN = create_outcomes(NO_SESSION, INACTIVE, NO_SESSION, OK, WRONG_ROLE, WRONG_ROLE, OK)
ADMIN_RESOURCE = ADMIN | {Caller.OTHER_OFFICE: HIDDEN}

DATE_RANGE = {"startDate": "2027-01-10", "endDate": "2027-01-10"}
WORKBOOK_BODY = DATE_RANGE | {"language": "en"}
REGISTER_FILE = {"file": ("members.csv", encode_csv([HEADER, *MEMBERS]))}
LOGO_FILE = {"file": ("logo.png", RED_IMAGE)}


@dataclass(frozen=True)
class Row:
    outcomes: Outcomes
    build_request: Callable[[Phone], RequestOptions] = lambda _: {}


def get_installation(phone: Phone) -> dict[str, str]:
    return {"installationId": str(phone.installation_id)}


ROUTES = {
    "GET /health": Row(PUBLIC),
    "GET /openapi.json": Row(PUBLIC),
    "GET /auth/google/callback": Row(PUBLIC),
    "POST /auth/google": Row(PUBLIC, lambda _: {"json": build_sign_in_body(generate_email())}),
    "POST /auth/sessions": Row(ACCOUNT_ONLY, lambda p: {"json": {"officeId": str(p.office.id)}}),
    "POST /offices": Row(
        ACCOUNT_ONLY, lambda _: {"json": {"name": "Kumroj", "code": generate_office_code()}}
    ),
    "GET /me": Row(ANY_TOKEN),
    "GET /calendar": Row(ANY_STAFF),
    "POST /installations": Row(ANY_STAFF, lambda _: {"json": {"installationId": str(uuid4())}}),
    "GET /installations": Row(COUNTER),
    "GET /office/logo": Row(ANY_STAFF | {Caller.OTHER_OFFICE: HIDDEN}),
    "PUT /office/logo": Row(ADMIN, lambda _: {"files": LOGO_FILE}),
    "DELETE /office/logo": Row(ADMIN),
    "GET /staff": Row(ADMIN),
    "POST /staff": Row(ADMIN, lambda _: {"json": {"email": generate_email(), "role": "clerk"}}),
    "PATCH /staff/{uid}": Row(ADMIN_RESOURCE, lambda _: {"json": {"role": "guard"}}),
    "POST /staff/{uid}/invitation": Row(ADMIN_RESOURCE),
    "POST /sync/push": Row(ANY_STAFF, lambda p: {"json": get_installation(p) | {"records": []}}),
    "GET /sync/pull": Row(ANY_STAFF, lambda p: {"params": get_installation(p)}),
    "GET /bills": Row(COUNTER),
    "GET /closings": Row(COUNTER),
    "GET /reports": Row(COUNTER, lambda _: {"params": DATE_RANGE}),
    "POST /reports/workbooks": Row(ADMIN, lambda _: {"json": WORKBOOK_BODY}),
    "GET /reports/workbooks/{export_id}": Row(ADMIN_RESOURCE),
    "GET /reports/workbooks/{export_id}/file": Row(ADMIN_RESOURCE),
    "GET /attention": Row(ADMIN),
    "GET /attention/count": Row(ADMIN),
    "GET /attention/{item_id}": Row(ADMIN_RESOURCE),
    "POST /attention/{item_id}/review": Row(ADMIN_RESOURCE, lambda _: {"json": {"severity": 1}}),
    "GET /member-imports/template": Row(ADMIN, lambda _: {"params": {"language": "ne"}}),
    "POST /member-imports/preview": Row(ADMIN, lambda _: {"files": REGISTER_FILE}),
    "POST /member-imports": Row(
        ADMIN, lambda p: {"files": REGISTER_FILE, "params": get_installation(p)}
    ),
}

CLOSED = "closed 4401"
SOCKETS = {"/sync/live": create_outcomes(CLOSED, CLOSED, CLOSED, OK, OK, OK, OK)}

ACCEPTED = "accepted"
DEFERRED = "deferred: uploader_role"
UPLOAD_REFUSALS = (NO_SESSION, INACTIVE, NO_SESSION, "rejected: other_office")
STAFF_RECORD = create_outcomes(*UPLOAD_REFUSALS, ACCEPTED, ACCEPTED, ACCEPTED)
COUNTER_RECORD = create_outcomes(*UPLOAD_REFUSALS, DEFERRED, ACCEPTED, ACCEPTED)
ADMIN_RECORD = create_outcomes(*UPLOAD_REFUSALS, DEFERRED, DEFERRED, ACCEPTED)

# Keyed by record type, and for an edit by entity type.
RECORDS: dict[str, Outcomes] = {
    RecordType.SCAN: STAFF_RECORD,
    RecordType.SALE: COUNTER_RECORD,
    RecordType.TICKET: COUNTER_RECORD,
    RecordType.CLOSING: COUNTER_RECORD,
    RecordType.VOID: ADMIN_RECORD,
    EntityType.CUSTOMER: COUNTER_RECORD,
    EntityType.OFFICE: ADMIN_RECORD,
    EntityType.PRODUCT: ADMIN_RECORD,
    EntityType.TICKET_TYPE: ADMIN_RECORD,
    EntityType.CHHAPAN: ADMIN_RECORD,
}


@pytest.fixture
def phones(
    accounts: AccountFactory,
    create_phone: CreatePhone,
    session: Session,
    admin_phone: Phone,
    clerk_phone: Phone,
    guard_phone: Phone,
    other_office_phone: Phone,
) -> dict[Caller, Phone]:
    deactivated_phone = create_phone(accounts.create_staff(admin_phone.office, Role.ADMIN))
    update_staff_row(session, deactivated_phone.staff, active=False)
    account_token = sign_in(admin_phone.client, admin_phone.staff.email)["accountToken"]
    return {
        Caller.NO_TOKEN: replace(admin_phone, token=""),
        Caller.DEACTIVATED: deactivated_phone,
        Caller.ACCOUNT: replace(admin_phone, token=account_token),
        Caller.OTHER_OFFICE: other_office_phone,
        Caller.GUARD: guard_phone,
        Caller.CLERK: clerk_phone,
        Caller.ADMIN: admin_phone,
    }


def send_request(phone: Phone, method: str, path: str, options: RequestOptions) -> Response:
    headers = phone.headers if phone.token else {}
    return phone.client.request(method, path, headers=headers, **options)


def get_outcome(response: Response) -> str:
    if response.is_success:
        return OK
    return f"{response.status_code} {response.json()['error']['code']}"


@pytest.fixture
def resource_ids(admin_phone: Phone, catalog: Catalog) -> dict[str, str]:
    """Fill the office, and return its ids: the routes' path parameters, and what could leak."""

    def fetch_json(method: str, path: str, **options: object) -> Document:
        return dict(send_request(admin_phone, method, path, options).raise_for_status().json())

    records = create_all_record_types(admin_phone, catalog)
    admin_phone.push_accepted(*records.values(), admin_phone.create_timber_sale(catalog, "11"))
    fetch_json("PUT", "/office/logo", files=LOGO_FILE)
    invitation = {"email": generate_email(), "role": "clerk"}
    return {
        "uid": fetch_json("POST", "/staff", json=invitation)["uid"],
        "item_id": fetch_json("GET", "/attention")["items"][0]["id"],
        "export_id": fetch_json("POST", "/reports/workbooks", json=WORKBOOK_BODY)["id"],
        "office_id": str(admin_phone.office.id),
        "admin_uid": str(admin_phone.staff.uid),
        "product_id": str(catalog.grass.entity_id),
    }


def test_every_route_has_a_row(app: FastAPI) -> None:
    routes = list(iter_route_contexts(app.routes))

    http_routes = {
        f"{method} {route.path}"
        for route in routes
        for method in route.methods or ()
        if method != "HEAD"
    }
    socket_routes = [route.original_route for route in routes if not route.methods]

    assert http_routes == ROUTES.keys()
    assert {app.url_path_for(vars(route)["name"]) for route in socket_routes} == SOCKETS.keys()


def test_every_record_type_has_a_row() -> None:
    assert RECORDS.keys() == {*RecordType, *EntityType} - {RecordType.EDIT}


@pytest.mark.parametrize("route", ROUTES)
def test_a_route_answers_each_caller_as_its_row_says(
    phones: dict[Caller, Phone], resource_ids: dict[str, str], route: str
) -> None:
    method, path = route.format(**resource_ids).split()
    row = ROUTES[route]

    responses = {
        caller: send_request(phone, method, path, row.build_request(phone))
        for caller, phone in phones.items()
    }

    assert {caller: get_outcome(reply) for caller, reply in responses.items()} == row.outcomes
    foreign_text = responses[Caller.OTHER_OFFICE].text
    unrequested_ids = [value for value in resource_ids.values() if value not in path]
    assert [value for value in unrequested_ids if value in foreign_text] == []


@pytest.mark.usefixtures("resource_ids")
def test_the_attention_count_leaves_out_another_office(other_office_phone: Phone) -> None:
    assert send_request(other_office_phone, "GET", "/attention/count", {}).json() == {"count": 0}


@pytest.mark.parametrize("caller", [Caller.DEACTIVATED, Caller.OTHER_OFFICE])
def test_an_account_gets_no_session_without_an_active_membership(
    client: TestClient, phones: dict[Caller, Phone], caller: Caller
) -> None:
    headers = create_account_headers(client, phones[caller].staff.email)
    body = {"officeId": str(phones[Caller.ADMIN].office.id)}

    assert client.post("/auth/sessions", json=body, headers=headers).status_code in {403, 404}


@pytest.mark.parametrize("path", SOCKETS)
def test_a_socket_answers_each_caller_as_its_row_says(
    client: TestClient, phones: dict[Caller, Phone], path: str
) -> None:
    def connect_socket(phone: Phone) -> str:
        with client.websocket_connect(path) as websocket:
            websocket.send_json({"token": phone.token})
            try:
                websocket.receive_json()
            except WebSocketDisconnect as error:
                return f"closed {error.code}"
        return OK

    assert {caller: connect_socket(phone) for caller, phone in phones.items()} == SOCKETS[path]


@pytest.mark.parametrize("record_key", RECORDS)
def test_a_record_type_is_accepted_from_each_caller_as_its_row_says(
    phones: dict[Caller, Phone], catalog: Catalog, record_key: str
) -> None:
    def push_record(caller: Caller) -> str:
        phone = phones[caller]
        author_phone = phones[Caller.ADMIN] if caller == Caller.OTHER_OFFICE else phone
        record = next(
            record
            for record in create_all_record_types(author_phone, catalog).values()
            if record_key
            == (record.entity_type if isinstance(record, EditBase) else record.record_type)
        )
        body = get_installation(phone) | {"records": [serialize_record(record)]}
        response = send_request(phone, "POST", "/sync/push", {"json": body})
        if not response.is_success:
            return get_outcome(response)
        (result,) = response.json()["results"]
        return ": ".join(filter(None, [result["status"], result["reason"]]))

    assert {caller: push_record(caller) for caller in Caller} == RECORDS[record_key]
