"""Runs google-auth itself, with a local key in place of Google's certificates."""

import json
import time
from dataclasses import dataclass
from typing import cast

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth.exceptions import TransportError

from salpat.auth.google_verifier import GoogleIdTokenVerifier, HttpRequest
from salpat.auth.identity import IdTokenClaims
from salpat.core.errors import AuthenticationError, UnavailableError

CLIENT_ID = "client.apps.googleusercontent.com"
KEY, OTHER_KEY = (rsa.generate_private_key(65537, 2048) for _ in range(2))
PUBLIC_KEY = KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)


@dataclass
class CertificateResponse:
    status: int = 200
    data: bytes = json.dumps({"key-1": PUBLIC_KEY.decode()}).encode()


def create_verifier(response: CertificateResponse | None = None) -> GoogleIdTokenVerifier:
    request = cast(HttpRequest, lambda *_, **__: response or CertificateResponse())
    return GoogleIdTokenVerifier(CLIENT_ID, request)


def create_id_token(key: rsa.RSAPrivateKey = KEY, age: int = 0, **overrides: object) -> str:
    issued_at = int(time.time()) - age
    claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": "1001",
        "email": "sita@example.org",
        "email_verified": True,
        "name": "Sita",
        "nonce": "nonce",
        "iat": issued_at,
        "exp": issued_at + 3600,
    }
    return jwt.encode(claims | overrides, key, "RS256", headers={"kid": "key-1"})


@pytest.mark.parametrize("age", [0, -30])
def test_a_valid_token_yields_its_claims_despite_clock_skew(age: int) -> None:
    claims = create_verifier().verify_id_token(create_id_token(age=age))

    assert claims == IdTokenClaims("1001", "sita@example.org", True, "Sita", "nonce")


@pytest.mark.parametrize("value", [False, "false", None])
def test_only_true_counts_as_a_verified_address(value: object) -> None:
    claims = create_verifier().verify_id_token(create_id_token(email_verified=value))

    assert not claims.is_email_verified


INVALID_TOKENS = {
    "other audience": create_id_token(aud="other-client"),
    "other issuer": create_id_token(iss="https://example.org"),
    "other key": create_id_token(OTHER_KEY),
    "expired": create_id_token(age=4000),
    "unsigned": jwt.encode({"aud": CLIENT_ID}, "", "none"),
    "symmetric algorithm": jwt.encode({"aud": CLIENT_ID}, "x" * 32, "HS256", {"kid": "key-1"}),
    "algorithm is a list": "eyJhbGciOltdfQ.e30.eA",
    "header is not JSON": "eA.eA.eA",
    "not a JWT": "नमस्ते",
    "test login": "dev.e30",
}


@pytest.mark.parametrize("kind", INVALID_TOKENS)
def test_an_invalid_token_is_refused(kind: str) -> None:
    with pytest.raises(AuthenticationError):
        create_verifier().verify_id_token(INVALID_TOKENS[kind])


@pytest.mark.parametrize(
    "response", [CertificateResponse(status=500), CertificateResponse(data=b"<html>")]
)
def test_a_bad_certificate_response_is_an_outage(response: CertificateResponse) -> None:
    with pytest.raises(UnavailableError):
        create_verifier(response).verify_id_token(create_id_token())


def test_an_unreachable_certificate_server_is_an_outage() -> None:
    def raise_transport_error(*_: object, **__: object) -> None:
        raise TransportError

    verifier = GoogleIdTokenVerifier(CLIENT_ID, cast(HttpRequest, raise_transport_error))

    with pytest.raises(UnavailableError):
        verifier.verify_id_token(create_id_token())
