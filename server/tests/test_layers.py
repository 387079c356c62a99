"""Imports point one way: router → service → models, and from features to `core`."""

import ast
from collections.abc import Iterator
from typing import NamedTuple

from dev.databases import SERVER_DIRECTORY

ROOT_PACKAGE = "salpat"


class Module(NamedTuple):
    # Empty for a module at the root, which wires the features together.
    package: str
    name: str


def parse_module(dotted_name: str) -> Module:
    _, *parts = dotted_name.split(".")
    return Module(parts[0] if len(parts) > 1 else "", parts[-1])


def iterate_imported_names(source: str) -> Iterator[str]:
    for node in ast.walk(ast.parse(source)):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom) and node.module:
            if (SERVER_DIRECTORY / node.module.replace(".", "/")).is_dir():
                yield from (f"{node.module}.{alias.name}" for alias in node.names)
            else:
                yield node.module


ALL_IMPORTS = [
    (parse_module(".".join(path.relative_to(SERVER_DIRECTORY).with_suffix("").parts)), name)
    for path in (SERVER_DIRECTORY / ROOT_PACKAGE).rglob("*.py")
    for name in iterate_imported_names(path.read_text(encoding="utf-8"))
]
FEATURE_IMPORTS = [
    (importer, parse_module(name))
    for importer, name in ALL_IMPORTS
    if importer.package and name.startswith(f"{ROOT_PACKAGE}.")
]


def test_production_code_imports_no_development_code() -> None:
    assert not {name.partition(".")[0] for _, name in ALL_IMPORTS} & {"bench", "dev", "tests"}


def test_core_imports_no_feature() -> None:
    packages = {
        module.package for importer, module in FEATURE_IMPORTS if importer.package == "core"
    }

    assert packages == {"core"}


def test_no_other_feature_imports_sync_or_reports() -> None:
    assert [
        (importer, module)
        for importer, module in FEATURE_IMPORTS
        if module.package in ("sync", "reports") and module.package != importer.package
    ] == []


def test_no_feature_imports_a_router_or_a_root_module() -> None:
    assert [
        (importer, module)
        for importer, module in FEATURE_IMPORTS
        if module.name == "router" or not module.package
    ] == []


def test_models_import_only_core_and_other_models() -> None:
    assert [
        (importer, module)
        for importer, module in FEATURE_IMPORTS
        if importer.name == "models" and module.name != "models" and module.package != "core"
    ] == []
