"""Errors that services raise. `error_handlers` maps each class to an HTTP status."""

from enum import StrEnum


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_IMAGE = "invalid_image"
    IMAGE_TOO_LARGE = "image_too_large"
    INVALID_IMPORT_FILE = "invalid_import_file"
    BODY_TOO_LARGE = "body_too_large"
    INVALID_TOKEN = "invalid_token"  # noqa: S105
    INVALID_ID_TOKEN = "invalid_id_token"  # noqa: S105
    EMAIL_NOT_VERIFIED = "email_not_verified"
    STAFF_DEACTIVATED = "staff_deactivated"
    ROLE_NOT_ALLOWED = "role_not_allowed"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    OFFICE_CODE_TAKEN = "office_code_taken"
    STAFF_EXISTS = "staff_exists"
    STAFF_NOT_INVITED = "staff_not_invited"
    LAST_ADMIN = "last_admin"
    TOO_MANY_BILLS = "too_many_bills"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


class ServiceError(Exception):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class AuthenticationError(ServiceError):
    """The token is missing or invalid. The app signs the user out."""


class PermissionDeniedError(ServiceError):
    """The caller is deactivated or lacks the role. The app signs the user out."""


class InvalidInputError(ServiceError):
    pass


class ConflictError(ServiceError):
    pass


class NotFoundError(ServiceError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, message)


class UnavailableError(ServiceError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, message)


class RateLimitError(ServiceError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            ErrorCode.RATE_LIMITED, f"Rate limit exceeded; retry in {retry_after_seconds} s."
        )
        self.retry_after_seconds = retry_after_seconds
