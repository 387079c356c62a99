"""Test logins: unsigned ID tokens of the form `dev.<base64url of JSON>`."""

import base64

from pydantic import BaseModel

from salpat.auth.identity import IdTokenClaims
from salpat.core.errors import AuthenticationError, ErrorCode

PREFIX = "dev."


class DevIdTokenPayload(BaseModel):
    email: str
    name: str
    nonce: str


def get_dev_subject(email: str) -> str:
    return f"dev:{email.lower()}"


def encode_dev_id_token(email: str, name: str, nonce: str) -> str:
    payload = DevIdTokenPayload(email=email, name=name, nonce=nonce).model_dump_json()
    return PREFIX + base64.urlsafe_b64encode(payload.encode()).decode().rstrip("=")


class DevIdTokenVerifier:
    def verify_id_token(self, id_token: str) -> IdTokenClaims:
        if not id_token.startswith(PREFIX):
            raise AuthenticationError(ErrorCode.INVALID_ID_TOKEN, "idToken is not a test login.")
        try:
            payload = DevIdTokenPayload.model_validate_json(
                base64.urlsafe_b64decode(id_token.removeprefix(PREFIX) + "==")
            )
        except ValueError as error:
            raise AuthenticationError(
                ErrorCode.INVALID_ID_TOKEN, "idToken is malformed."
            ) from error
        return IdTokenClaims(
            subject=get_dev_subject(payload.email),
            email=payload.email,
            is_email_verified=True,
            name=payload.name,
            nonce=payload.nonce,
        )
