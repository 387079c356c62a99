from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from json import JSONDecodeError

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport import Response
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from salpat.auth.identity import IdTokenClaims
from salpat.core.errors import AuthenticationError, ErrorCode, UnavailableError

CERTIFICATE_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60

HttpRequest = Callable[..., Response]


def create_caching_request() -> HttpRequest:
    """Return a transport that keeps Google's certificates for as long as their headers allow."""
    return partial(Request(CacheControl(requests.Session())), timeout=CERTIFICATE_TIMEOUT_SECONDS)


@dataclass(frozen=True)
class GoogleIdTokenVerifier:
    client_id: str
    request: HttpRequest

    def verify_id_token(self, id_token: str) -> IdTokenClaims:
        try:
            claims = verify_oauth2_token(
                id_token, self.request, self.client_id, clock_skew_in_seconds=CLOCK_SKEW_SECONDS
            )
        # Both are subclasses of the errors below, but describe the certificate download.
        except (TransportError, JSONDecodeError) as error:
            raise UnavailableError("Google's signing certificates are unavailable.") from error
        # google-auth raises TypeError for a header whose `alg` or `kid` is not a string.
        except (GoogleAuthError, ValueError, TypeError) as error:
            raise AuthenticationError(ErrorCode.INVALID_ID_TOKEN, "idToken is invalid.") from error
        return IdTokenClaims(
            subject=claims["sub"],
            email=claims.get("email", ""),
            is_email_verified=claims.get("email_verified") is True,
            name=claims.get("name", ""),
            nonce=claims.get("nonce", ""),
        )
