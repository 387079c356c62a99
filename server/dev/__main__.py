"""Prepares the database that DATABASE_URL names and serves the development API on loopback."""

import argparse
import sys

import uvicorn
from sqlalchemy.exc import DBAPIError
from sqlmodel import select

from dev.app import create_dev_app, create_dev_settings
from dev.databases import get_database_url, prepare_database
from dev.seed import seed_example_office
from salpat.core.clock import get_system_time
from salpat.core.database import create_database_engine, open_session
from salpat.offices.models import Office


def seed_empty_database(database_url: str) -> None:
    engine = create_database_engine(create_dev_settings(database_url))
    with open_session(engine) as session:
        if session.exec(select(Office.id).limit(1)).first() is None:
            seed_example_office(session, get_system_time())
            session.commit()
    engine.dispose()


def run_server() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--no-seed", action="store_true", help="leave out the example office")
    arguments = parser.parse_args()

    database_url = get_database_url()
    try:
        prepare_database(database_url)
    except DBAPIError as error:
        sys.exit(
            "Cannot prepare the database: start PostgreSQL, and set DATABASE_URL to a role that "
            f"may create databases ({str(error.orig).splitlines()[0]})"
        )
    if not arguments.no_seed:
        seed_empty_database(database_url)
    uvicorn.run(create_dev_app(), host="127.0.0.1", port=arguments.port, access_log=False)


if __name__ == "__main__":
    run_server()
