"""Create record tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "6f55872b7ce5"
down_revision = "accounts"


def upgrade() -> None:
    op.create_table(
        "chhapans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mark_no", sa.String(), nullable=False),
        sa.Column("species", sa.String(), nullable=False),
        sa.Column("volume_cft", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("sold_cft", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"]),
        sa.PrimaryKeyConstraint("id", "office_id"),
    )
    op.create_index("ix_chhapans_revision", "chhapans", ["office_id", "revision"])
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("address", sa.String(), nullable=True),
        sa.Column("member_of_cfug", sa.Boolean(), nullable=False),
        sa.Column("member_no", sa.String(), nullable=True),
        sa.Column("ward", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"]),
        sa.PrimaryKeyConstraint("id", "office_id"),
    )
    op.create_index("ix_customers_revision", "customers", ["office_id", "revision"])
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("name_ne", sa.String(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("unit", sa.String(32), nullable=False),
        sa.Column("unit_price", sa.Integer(), nullable=False),
        sa.Column("member_price", sa.Integer(), nullable=True),
        sa.Column("purji_valid_days", sa.Integer(), nullable=False),
        sa.Column("requires_chhapan", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"]),
        sa.PrimaryKeyConstraint("id", "office_id"),
    )
    op.create_index("ix_products_revision", "products", ["office_id", "revision"])
    op.create_table(
        "records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("retention_date", sa.Date(), nullable=True),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("uploader_uid", sa.Uuid(), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("document", sa.JSON(), nullable=False),
        sa.Column("pass_document", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"]),
        sa.PrimaryKeyConstraint("id", "office_id"),
    )
    op.create_index(
        "ix_records_retention",
        "records",
        ["office_id", "retention_date"],
        postgresql_include=["revision", "type", "author_uid"],
    )
    op.create_index(
        "ix_records_closings",
        "records",
        ["office_id", "retention_date", "revision"],
        postgresql_where=sa.text("type = 'closing'"),
    )
    op.create_index("ix_records_revision", "records", ["office_id", "revision"], unique=True)
    op.create_table(
        "ticket_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("name_ne", sa.String(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("price_adult", sa.Integer(), nullable=False),
        sa.Column("price_child", sa.Integer(), nullable=False),
        sa.Column("price_foreigner", sa.Integer(), nullable=False),
        sa.Column("price_saarc", sa.Integer(), nullable=True),
        sa.Column("flat_fee", sa.Integer(), nullable=True),
        sa.Column("max_party", sa.Integer(), nullable=False),
        sa.Column("needs_vehicle", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"]),
        sa.PrimaryKeyConstraint("id", "office_id"),
    )
    op.create_index("ix_ticket_types_revision", "ticket_types", ["office_id", "revision"])
    op.create_table(
        "bills",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("bill_no", sa.String(), nullable=False),
        sa.Column("device_short", sa.String(), nullable=False),
        sa.Column("number_date", sa.Date(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("clerk_uid", sa.Uuid(), nullable=False),
        sa.Column("clerk_name", sa.String(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("payment", sa.String(32), nullable=False),
        sa.Column("payment_reference", sa.String(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("holder_name", sa.String(), nullable=True),
        sa.Column("code_id", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("id", "office_id"),
    )
    op.create_index("ix_bills_business_date", "bills", ["office_id", "business_date", "created_at"])
    op.create_index(
        "ix_bills_code",
        "bills",
        ["office_id", "code_id"],
        postgresql_where=sa.text("code_id IS NOT NULL"),
    )
    op.create_index(
        "ix_bills_customer",
        "bills",
        ["office_id", "customer_id"],
        postgresql_where=sa.text("customer_id IS NOT NULL"),
    )
    op.create_index(
        "ix_bills_number", "bills", ["office_id", "number_date", "device_short", "sequence"]
    )
    op.create_table(
        "edits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("entity_type", sa.String(32), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", "office_id"),
    )
    op.create_index("ix_edits_entity", "edits", ["office_id", "entity_type", "entity_id"])
    op.create_table(
        "scans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("code_id", sa.Uuid(), nullable=True),
        sa.Column("item_kind", sa.String(32), nullable=True),
        sa.Column("result", sa.String(32), nullable=False),
        sa.Column("head_count", sa.Integer(), nullable=False),
        sa.Column("guard_uid", sa.Uuid(), nullable=False),
        sa.Column("guard_name", sa.String(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", "office_id"),
    )
    op.create_index("ix_scans_code", "scans", ["office_id", "code_id"])
    op.create_table(
        "voids",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("bill_id", sa.Uuid(), nullable=False),
        sa.Column("code_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("admin_uid", sa.Uuid(), nullable=False),
        sa.Column("admin_name", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", "office_id"),
    )
    op.create_index("ix_voids_bill", "voids", ["office_id", "bill_id"])
    op.create_table(
        "sale_lines",
        sa.Column("bill_id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("clerk_uid", sa.Uuid(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("name_ne", sa.String(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("payment", sa.String(32), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("unit", sa.String(32), nullable=False),
        sa.Column("qty", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("unit_price", sa.Integer(), nullable=False),
        sa.Column("is_member_price", sa.Boolean(), nullable=False),
        sa.Column("chhapan_id", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("bill_id", "office_id", "line_index"),
    )
    op.create_index("ix_sale_lines_business_date", "sale_lines", ["office_id", "business_date"])
    op.create_index(
        "ix_sale_lines_chhapan",
        "sale_lines",
        ["office_id", "chhapan_id"],
        postgresql_where=sa.text("chhapan_id IS NOT NULL"),
    )
    op.create_table(
        "tickets",
        sa.Column("bill_id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("clerk_uid", sa.Uuid(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("name_ne", sa.String(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("payment", sa.String(32), nullable=False),
        sa.Column("type_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("visit_date", sa.Date(), nullable=False),
        sa.Column("adults", sa.Integer(), nullable=False),
        sa.Column("children", sa.Integer(), nullable=False),
        sa.Column("saarc", sa.Integer(), nullable=False),
        sa.Column("foreigners", sa.Integer(), nullable=False),
        sa.Column("price_adult", sa.Integer(), nullable=False),
        sa.Column("price_child", sa.Integer(), nullable=False),
        sa.Column("price_foreigner", sa.Integer(), nullable=False),
        sa.Column("price_saarc", sa.Integer(), nullable=True),
        sa.Column("flat_fee", sa.Integer(), nullable=True),
        sa.PrimaryKeyConstraint("bill_id", "office_id"),
    )
    op.create_index("ix_tickets_business_date", "tickets", ["office_id", "business_date"])
    op.create_table(
        "attention_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("severity", sa.BigInteger(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("details", sa.JSON(), nullable=False),
        sa.Column("reviewed_severity", sa.BigInteger(), nullable=False),
        sa.Column("reviewer_uid", sa.Uuid(), nullable=True),
        sa.Column("reviewer_name", sa.String(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"]),
        sa.PrimaryKeyConstraint("id", "office_id"),
    )
    op.create_index(
        "ix_attention_items_subject",
        "attention_items",
        ["office_id", "subject", "kind"],
        unique=True,
    )
    op.create_table(
        "workbook_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("language", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"]),
        sa.PrimaryKeyConstraint("id"),
    )


def downgrade() -> None:
    op.drop_table("attention_items")
    op.drop_table("workbook_exports")
    op.drop_index("ix_tickets_business_date", table_name="tickets")
    op.drop_table("tickets")
    op.drop_index(
        "ix_sale_lines_chhapan",
        table_name="sale_lines",
        postgresql_where=sa.text("chhapan_id IS NOT NULL"),
    )
    op.drop_index("ix_sale_lines_business_date", table_name="sale_lines")
    op.drop_table("sale_lines")
    op.drop_index("ix_voids_bill", table_name="voids")
    op.drop_table("voids")
    op.drop_index("ix_scans_code", table_name="scans")
    op.drop_table("scans")
    op.drop_index("ix_edits_entity", table_name="edits")
    op.drop_table("edits")
    op.drop_index("ix_bills_number", table_name="bills")
    op.drop_index(
        "ix_bills_customer", table_name="bills", postgresql_where=sa.text("customer_id IS NOT NULL")
    )
    op.drop_index(
        "ix_bills_code", table_name="bills", postgresql_where=sa.text("code_id IS NOT NULL")
    )
    op.drop_index("ix_bills_business_date", table_name="bills")
    op.drop_table("bills")
    op.drop_index("ix_ticket_types_revision", table_name="ticket_types")
    op.drop_table("ticket_types")
    op.drop_index("ix_records_revision", table_name="records")
    op.drop_index(
        "ix_records_retention",
        table_name="records",
        postgresql_include=["revision", "type", "author_uid"],
    )
    op.drop_table("records")
    op.drop_index("ix_products_revision", table_name="products")
    op.drop_table("products")
    op.drop_index("ix_customers_revision", table_name="customers")
    op.drop_table("customers")
    op.drop_index("ix_chhapans_revision", table_name="chhapans")
    op.drop_table("chhapans")
