from collections.abc import Sequence

from sqlmodel import Session

from salpat.core.business_date import get_business_date
from salpat.records.bulk import insert_rows, select_column_values
from salpat.scans.models import ScanEntry
from salpat.scans.schemas import Scan


def insert_scans(session: Session, scans: Sequence[Scan]) -> None:
    rows = [
        select_column_values(ScanEntry, scan) | {"business_date": get_business_date(scan.at)}
        for scan in scans
    ]
    insert_rows(session, ScanEntry, rows)
