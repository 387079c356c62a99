"""What must stay equal: the server and the app, the models and the generated files."""

import json
from datetime import datetime

import pytest
from alembic import command
from fastapi.testclient import TestClient
from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel

from dev.databases import create_alembic_config
from salpat.api import create_api
from salpat.calendar.table import TABLE_PATH
from salpat.core import limits
from salpat.core.schema import Instant, Name
from salpat.core.settings import Settings
from salpat.export_openapi import OPENAPI_PATH, render_openapi
from salpat.reports.workbook.species import SPECIES_PATH
from tests.support import REPOSITORY_DIRECTORY, VECTOR_DIRECTORY, SignedInStaff


def test_the_limits_equal_the_apps() -> None:
    values = {
        to_camel(name.lower()): value for name, value in vars(limits).items() if name.isupper()
    }

    assert values == json.loads((VECTOR_DIRECTORY / "limits.json").read_bytes())


def test_the_calendar_equals_the_apps(client: TestClient, guard: SignedInStaff) -> None:
    app_table = (REPOSITORY_DIRECTORY / "src/domain/bikram-sambat-table.json").read_bytes()

    assert TABLE_PATH.read_bytes() == app_table
    assert client.get("/calendar", headers=guard.headers).json() == json.loads(app_table)


def test_the_species_equal_the_apps() -> None:
    app_table = (REPOSITORY_DIRECTORY / "src/domain/species-table.json").read_bytes()

    assert SPECIES_PATH.read_bytes() == app_table


def test_instants_are_written_as_javascript_writes_them() -> None:
    adapter: TypeAdapter[datetime] = TypeAdapter(Instant)

    instant = adapter.validate_python("2027-01-10T10:45:00.123999+05:45")

    assert adapter.dump_json(instant) == b'"2027-01-10T05:00:00.123Z"'


@pytest.mark.parametrize(
    "text", ["2027-01-10T05:00:00", "9999-12-31T23:59:59-23:00", "0001-01-01T00:00:00+05:45"]
)
def test_a_naive_or_extreme_instant_is_refused(text: str) -> None:
    with pytest.raises(ValueError, match="validation error"):
        TypeAdapter(Instant).validate_python(text)


def test_text_is_trimmed_and_normalized_as_in_the_app() -> None:
    assert TypeAdapter(Name).validate_python("\ufeff e\u0301\u00a0") == "\u00e9"


def test_the_migrations_match_the_models(settings: Settings) -> None:
    command.check(create_alembic_config(settings.database_url))


def test_the_openapi_file_is_up_to_date() -> None:
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi(), "run npm run generate:api"


def test_only_the_public_routes_need_no_token() -> None:
    public_routes = {
        (method, path)
        for path, operations in create_api().openapi()["paths"].items()
        for method, operation in operations.items()
        if "security" not in operation
    }

    assert public_routes == {("get", "/health"), ("post", "/auth/google")}
