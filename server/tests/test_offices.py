import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from salpat.offices.models import Office
from tests.account_requests import create_account_headers, get_error
from tests.support import generate_office_code


def create_office(client: TestClient, headers: dict[str, str], **fields: str) -> Response:
    body = {"name": "Baghmara", "code": generate_office_code(), **fields}
    # json.dumps escapes a lone surrogate, which the client's own encoder would refuse.
    return client.post(
        "/offices",
        content=json.dumps(body),
        headers={**headers, "Content-Type": "application/json"},
    )


def test_the_creator_of_an_office_becomes_its_admin(client: TestClient) -> None:
    code = generate_office_code()

    result = create_office(
        client, create_account_headers(client), name=" बाघमारा ", code=code
    ).json()

    assert result["staff"]["role"] == "admin"
    assert result["office"] == {
        "id": result["office"]["id"],
        "revision": 1,
        "createdAt": "2027-01-10T05:00:00.000Z",
        "name": "बाघमारा",
        "address": None,
        "phone": None,
        "pan": None,
        "code": code,
        "currency": "NPR",
        "logoVersion": None,
    }


def test_each_office_has_its_own_secret(client: TestClient) -> None:
    headers = create_account_headers(client)

    assert len({create_office(client, headers).json()["officeSecret"] for _ in range(2)}) == 2


def test_a_taken_code_is_refused(client: TestClient, office: Office) -> None:
    response = create_office(client, create_account_headers(client), code=office.code)

    assert get_error(response) == (409, "office_code_taken")


def test_a_retry_returns_the_same_office(client: TestClient) -> None:
    headers, code = create_account_headers(client), generate_office_code()

    first, second = (create_office(client, headers, code=code).json() for _ in range(2))

    assert first["office"] == second["office"]


def test_one_of_several_concurrent_accounts_gets_the_code(client: TestClient) -> None:
    code = generate_office_code()
    callers = [create_account_headers(client) for _ in range(3)]

    with ThreadPoolExecutor(3) as executor:
        responses = executor.map(lambda headers: create_office(client, headers, code=code), callers)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.mark.parametrize("code", ["ABC", "ABCDEFGHI", "bagh", "BA|GH", "BAGH\n", "१२३४"])
def test_a_malformed_code_is_refused(client: TestClient, code: str) -> None:
    response = create_office(client, create_account_headers(client), code=code)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("name", [" ", "x" * 121, "a\x00b", "a\ud800"], ids=ascii)
def test_a_malformed_name_is_refused(client: TestClient, name: str) -> None:
    response = create_office(client, create_account_headers(client), name=name)

    assert get_error(response) == (422, "invalid_request")
