"""Stores each logo version as a file; the office row names the current one."""

import secrets
from contextlib import suppress
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

import aiofiles
import aiofiles.os
from anyio import to_thread
from sqlmodel import Session

from salpat.core.errors import NotFoundError
from salpat.core.settings import Settings
from salpat.offices.logo_image import encode_logo
from salpat.offices.models import Office
from salpat.offices.revisions import allocate_revision, lock_office


def get_logo_path(settings: Settings, office_id: UUID, version: str) -> Path:
    return settings.upload_directory / "logos" / f"{office_id}-{version}.png"


async def read_logo(session: Session, settings: Settings, office_id: UUID) -> bytes:
    office = await to_thread.run_sync(session.get_one, Office, office_id)
    if office.logo_version is not None:
        path = get_logo_path(settings, office_id, office.logo_version)
        with suppress(FileNotFoundError):
            async with aiofiles.open(path, "rb") as file:
                return bytes(await file.read())
    raise NotFoundError("The office has no logo.")


async def save_logo(
    session: Session, settings: Settings, office_id: UUID, upload: BinaryIO
) -> Office:
    content = await to_thread.run_sync(encode_logo, upload)
    version = secrets.token_hex(8)
    path = get_logo_path(settings, office_id, version)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
    return await to_thread.run_sync(set_logo_version, session, settings, office_id, version)


def set_logo_version(
    session: Session, settings: Settings, office_id: UUID, version: str | None
) -> Office:
    """Point the office at `version`, or at no logo, and delete the previous file."""
    office = lock_office(session, office_id)
    previous_version = office.logo_version
    office.revision = allocate_revision(session, office_id)
    office.logo_version = version
    session.commit()
    if previous_version is not None:
        get_logo_path(settings, office_id, previous_version).unlink(missing_ok=True)
    return office
