"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    session_secret: SecretStr = Field(min_length=32)
    google_client_id: str = Field(min_length=1)
    upload_directory: Path = Path("var/uploads")
    listen_host: str = "127.0.0.1"
    listen_port: PositiveInt = 8000

    smtp_host: str = "localhost"
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = Field(default="salpat@localhost", pattern=r"^[^@\r\n]+@[^@\s]+$")
    mail_interval_seconds: PositiveInt = 10

    sign_ins_per_minute: PositiveInt = 60
    office_creations_per_hour: PositiveInt = 20
    invitations_per_hour: PositiveInt = 50
