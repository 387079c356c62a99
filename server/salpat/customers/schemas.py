from salpat.records.schemas import EntityRow


class CustomerRow(EntityRow):
    name: str
    phone: str | None
    address: str | None
    member_of_cfug: bool
    member_no: str | None
    ward: str | None
