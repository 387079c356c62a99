"""The production entry point: `python -m salpat.main`."""

import sys

import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError

from salpat.app import MAX_BODY_BYTES, create_app
from salpat.auth.google_verifier import GoogleIdTokenVerifier, create_caching_request
from salpat.core.log_config import LOG_CONFIG, suppress_spreadsheet_warnings
from salpat.core.mailer import SmtpMailer
from salpat.core.settings import Settings


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = (
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        )
        sys.exit(f"Invalid configuration. {'; '.join(problems)}")


def create_production_app() -> FastAPI:
    settings = load_settings()
    suppress_spreadsheet_warnings()
    verifier = GoogleIdTokenVerifier(settings.google_client_id, create_caching_request())
    return create_app(settings, verifier, SmtpMailer(settings))


def run_server() -> None:
    settings = load_settings()
    uvicorn.run(
        "salpat.main:create_production_app",
        factory=True,
        host=settings.listen_host,
        port=settings.listen_port,
        log_config=LOG_CONFIG,
        ws_max_size=MAX_BODY_BYTES,
    )


if __name__ == "__main__":
    run_server()
