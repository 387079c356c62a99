"""The API with test logins and a mailer that prints. Anyone who reaches it can be anyone."""

import os
from email.message import EmailMessage
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.databases import SERVER_DIRECTORY, get_database_url
from dev.id_tokens import DevIdTokenVerifier
from dev.simulated_time import SimulatedTimeMiddleware, get_simulated_time
from salpat.app import create_app
from salpat.core.settings import Settings

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
DEFAULT_UPLOAD_DIRECTORY = SERVER_DIRECTORY / "var" / "uploads"
WIDE_RATE_LIMIT = 100_000


class PrintingMailer:
    def send_message(self, message: EmailMessage) -> None:
        print(f"Mail to {message['To']}: {message['Subject']}\n{message.get_content()}", flush=True)


def create_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        session_secret=SecretStr("development-only-session-secret-0000"),
        google_client_id="dev.apps.googleusercontent.com",
        upload_directory=Path(os.environ.get("UPLOAD_DIRECTORY") or DEFAULT_UPLOAD_DIRECTORY),
        sign_ins_per_minute=WIDE_RATE_LIMIT,
        office_creations_per_hour=WIDE_RATE_LIMIT,
        invitations_per_hour=WIDE_RATE_LIMIT,
    )


def create_dev_app() -> FastAPI:
    app = create_app(
        create_dev_settings(get_database_url()),
        DevIdTokenVerifier(),
        PrintingMailer(),
        get_simulated_time,
    )
    app.add_middleware(SimulatedTimeMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )
    return app
