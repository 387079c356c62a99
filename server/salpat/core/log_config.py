"""Logging that holds no tokens, secrets or customer data."""

import logging
import re
import traceback
import warnings
from types import TracebackType

QUERY_STRING = re.compile(r"\?\S+")

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Omits query strings and exception messages, which quote input such as a failing SQL row."""

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        return QUERY_STRING.sub("", super().formatMessage(record))

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        lines: list[str] = []
        error = exception_info[1]
        while error is not None:
            lines.append(f"{type(error).__module__}.{type(error).__qualname__}\n")
            lines.extend(traceback.format_tb(error.__traceback__))
            error = error.__cause__
        return "".join(lines).rstrip()


def suppress_spreadsheet_warnings() -> None:
    """openpyxl's warnings quote cell values, such as a phone number in a date-formatted cell."""
    warnings.filterwarnings("ignore", module=r"openpyxl\.")


LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"level": "WARNING", "handlers": ["console"]},
    "loggers": {"salpat": {"level": "INFO"}, "uvicorn": {"level": "INFO"}},
}
