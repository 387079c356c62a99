from salpat.chhapans.models import ChhapanStatus
from salpat.core.schema import Instant
from salpat.records.schemas import EntityRow
from salpat.records.values import DecimalNumber


class ChhapanRow(EntityRow):
    mark_no: str
    species: str
    volume_cft: DecimalNumber
    retired_at: Instant | None
    remaining_cft: DecimalNumber
    status: ChhapanStatus
