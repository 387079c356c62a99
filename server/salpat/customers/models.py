from sqlalchemy import Index

from salpat.records.models import Entity


class Customer(Entity, table=True):
    __tablename__ = "customers"
    __table_args__ = (Index("ix_customers_revision", "office_id", "revision"),)

    name: str
    phone: str | None
    address: str | None
    member_of_cfug: bool
    member_no: str | None
    ward: str | None
