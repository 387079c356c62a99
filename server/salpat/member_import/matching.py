"""Sorts a register's rows into new, existing and faulty ones, with one lookup per rule."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID, uuid5

from salpat.member_import.cells import normalize_key
from salpat.member_import.errors import ImportRowError
from salpat.member_import.schemas import ImportRow, ImportRowCause, RegisterColumn

NATIONAL_NUMBER_LENGTH = 10
NON_DIGIT_PATTERN = re.compile(r"\D")
LEADING_ZEROS_PATTERN = re.compile(r"^0+(?=\d)")

# The name of a matching rule, followed by the values that it compares.
LookupKey = tuple[str, ...]


class Person(NamedTuple):
    name: str
    member_no: str | None
    ward: str | None
    phone: str | None
    address: str | None
    # None for a stored customer.
    row_number: int | None = None


class PersonKey(NamedTuple):
    """Normalized values; a missing one is the empty string."""

    name: str
    member_no: str
    ward: str
    phone: str
    address: str


@dataclass
class Classification:
    new_rows_by_id: dict[UUID, ImportRow] = field(default_factory=dict)
    existing_rows: list[ImportRow] = field(default_factory=list)
    faulty_rows: list[ImportRow] = field(default_factory=list)


def create_key(person: Person) -> PersonKey:
    return PersonKey(
        name=normalize_key(person.name),
        member_no=LEADING_ZEROS_PATTERN.sub("", normalize_key(person.member_no or "")),
        ward=LEADING_ZEROS_PATTERN.sub("", normalize_key(person.ward or "")),
        phone=NON_DIGIT_PATTERN.sub("", normalize_key(person.phone or ""))[
            -NATIONAL_NUMBER_LENGTH:
        ].lstrip("0"),
        address=normalize_key(person.address or ""),
    )


class PersonIndex:
    def __init__(self) -> None:
        self.people: dict[LookupKey, Person] = {}

    def add_person(self, person: Person, key: PersonKey) -> None:
        lookup_keys: list[LookupKey] = [("details", key.name, key.ward, key.phone, key.address)]
        lookup_keys += [("phone", key.name, key.phone)] if key.phone else []
        if key.member_no:
            lookup_keys += [
                ("member", key.member_no, key.name),
                ("number", key.member_no),
                ("number in ward", key.member_no, key.ward),
            ]
        elif key.phone:
            lookup_keys += [("phone without number", key.name, key.phone)]
        for lookup_key in lookup_keys:
            self.people.setdefault(lookup_key, person)

    def find_same_person(self, key: PersonKey) -> Person | None:
        """Many members share a name, so a name alone never matches a row with a member number."""
        if key.member_no:
            return self.people.get(("member", key.member_no, key.name)) or self.people.get(
                ("phone without number", key.name, key.phone)
            )
        return self.people.get(("phone", key.name, key.phone)) or self.people.get(
            ("details", key.name, key.ward, key.phone, key.address)
        )

    def find_number_holder(self, key: PersonKey) -> Person | None:
        """Some groups number each ward from 1, so a number may repeat in another ward."""
        if not key.ward:
            return self.people.get(("number", key.member_no))
        return self.people.get(("number in ward", key.member_no, key.ward)) or self.people.get(
            ("number in ward", key.member_no, "")
        )


def is_stored_customer(index: PersonIndex, key: PersonKey) -> bool:
    """Raise `ImportRowError` when the row repeats an earlier row or reuses a member number."""
    if match := index.find_same_person(key):
        if match.row_number is None:
            return True
        raise ImportRowError(ImportRowCause.REPEATED_ROW, other_row_number=match.row_number)
    if holder := index.find_number_holder(key):
        raise ImportRowError(ImportRowCause.MEMBER_NO_TAKEN, RegisterColumn.MEMBER_NO, holder.name)
    return False


def classify_rows(
    office_id: UUID, rows: Iterable[ImportRow], customers: Mapping[UUID, Person]
) -> Classification:
    index = PersonIndex()
    for customer in customers.values():
        index.add_person(customer, create_key(customer))

    classification = Classification()
    for row in rows:
        if row.fault is not None:
            classification.faulty_rows.append(row)
            continue
        person = Person(row.name, row.member_no, row.ward, row.phone, row.address, row.row_number)
        key = create_key(person)
        # The id derives from the row, so the row is recognized even after its customer is edited.
        customer_id = uuid5(office_id, "\n".join(key))
        try:
            if customer_id in customers or is_stored_customer(index, key):
                classification.existing_rows.append(row)
            else:
                classification.new_rows_by_id[customer_id] = row
                index.add_person(person, key)
        except ImportRowError as error:
            classification.faulty_rows.append(row.model_copy(update={"fault": error.fault}))
    return classification
