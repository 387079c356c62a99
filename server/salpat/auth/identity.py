from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Identity:
    """A Google account with a verified, lower-case e-mail address."""

    subject: str
    email: str
    name: str


@dataclass(frozen=True)
class IdTokenClaims:
    subject: str
    email: str
    is_email_verified: bool
    name: str
    nonce: str


class IdTokenVerifier(Protocol):
    def verify_id_token(self, id_token: str) -> IdTokenClaims:
        """Check signature, issuer, audience and expiry.

        Raises AuthenticationError for an invalid token, and UnavailableError when the signing
        certificates cannot be fetched.
        """
