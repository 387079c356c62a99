"""The account requests that several test modules make."""

import secrets
from typing import Any

from fastapi.testclient import TestClient
from httpx2 import Response

from dev.id_tokens import encode_dev_id_token
from salpat.auth.nonces import derive_nonce
from tests.support import SignedInStaff, create_auth_headers, generate_email


def build_sign_in_body(email: str, name: str = "सीता थारु") -> dict[str, str]:
    verifier = secrets.token_urlsafe(32)
    return {
        "idToken": encode_dev_id_token(email, name, derive_nonce(verifier)),
        "verifier": verifier,
    }


def sign_in(client: TestClient, email: str) -> dict[str, Any]:
    response = client.post("/auth/google", json=build_sign_in_body(email))
    return dict(response.raise_for_status().json())


def create_account_headers(client: TestClient, email: str | None = None) -> dict[str, str]:
    return create_auth_headers(sign_in(client, email or generate_email())["accountToken"])


def invite_staff(
    client: TestClient, admin: SignedInStaff, email: str, role: str = "clerk"
) -> Response:
    return client.post("/staff", json={"email": email, "role": role}, headers=admin.headers)


def update_staff(
    client: TestClient, admin: SignedInStaff, uid: object, **changes: object
) -> Response:
    return client.patch(f"/staff/{uid}", json=changes, headers=admin.headers)


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json()["error"]["code"]
