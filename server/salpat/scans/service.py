from collections.abc import Sequence

from sqlmodel import Session

from salpat.records.bulk import insert_rows, select_column_values
from salpat.scans.models import ScanEntry
from salpat.scans.schemas import Scan


def insert_scans(session: Session, scans: Sequence[Scan]) -> None:
    insert_rows(session, ScanEntry, [select_column_values(ScanEntry, scan) for scan in scans])
