"""The app stores a listed species under its English name."""

import json
from pathlib import Path

from salpat.reports.models import Language

SPECIES_PATH = Path(__file__).with_name("species.json")
NEPALI_NAMES: dict[str, str] = {
    species["nameEn"]: species["nameNe"] for species in json.loads(SPECIES_PATH.read_bytes())
}


def get_species_name(name: str, language: Language) -> str:
    """Translate a listed species; return any other `name` unchanged."""
    return NEPALI_NAMES.get(name, name) if language == Language.NEPALI else name
