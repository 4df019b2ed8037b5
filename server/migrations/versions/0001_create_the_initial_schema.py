"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "applied_changes",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_applied_changes")),
    )
    op.create_table(
        "cash_payouts",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("reversed_at", sa.BigInteger(), nullable=True),
        sa.Column("reversed_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_cash_payouts")),
    )
    op.create_index(
        op.f("ix_cash_payouts_store_id_sequence"),
        "cash_payouts",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "customers",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column(
            "default_discount_basis_points", sa.BigInteger(), server_default="0", nullable=False
        ),
        sa.Column("opening_dues_paise", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("archived_at", sa.BigInteger(), nullable=True),
        sa.Column("dues_paise", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_store_id_sequence"),
        "customers",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "day_closings",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("opening_cash_paise", sa.BigInteger(), nullable=False),
        sa.Column("expected_cash_paise", sa.BigInteger(), nullable=False),
        sa.Column("counted_cash_paise", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_day_closings")),
    )
    op.create_index(
        op.f("ix_day_closings_store_id_sequence"),
        "day_closings",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "doctors",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("specialty", sa.Text(), nullable=True),
        sa.Column("clinic", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("archived_at", sa.BigInteger(), nullable=True),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_doctors")),
    )
    op.create_index(
        op.f("ix_doctors_store_id_sequence"),
        "doctors",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "members",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("removed_at", sa.BigInteger(), nullable=True),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_members")),
    )
    op.create_index(op.f("ix_members_id"), "members", ["id"], unique=False)
    op.create_index(
        op.f("ix_members_store_id_sequence"),
        "members",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("next_attempt_at", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
    )
    op.create_index(
        op.f("ix_outbox_mails_next_attempt_at"), "outbox_mails", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "prefix_claims",
        sa.Column("gstin", sa.Text(), nullable=False),
        sa.Column("invoice_prefix", sa.Text(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("gstin", "invoice_prefix", name=op.f("pk_prefix_claims")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("window_ends_at", sa.BigInteger(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", "window_ends_at", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "stock_alert_summaries",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=True),
        sa.Column("business_date", sa.Date(), nullable=True),
        sa.Column("expiry_alert_days", sa.BigInteger(), nullable=True),
        sa.Column("low_stock_count", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("expiring_count", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("store_id", name=op.f("pk_stock_alert_summaries")),
    )
    op.create_table(
        "stock_alerts",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("medicine_id", sa.Uuid(), nullable=False),
        sa.Column("is_low", sa.Boolean(), nullable=False),
        sa.Column("is_expiring", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("store_id", "medicine_id", name=op.f("pk_stock_alerts")),
    )
    op.create_table(
        "store_counters",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.Column("issued_device_code_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("store_id", name=op.f("pk_store_counters")),
    )
    op.create_table(
        "stores",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("gstin", sa.Text(), nullable=False),
        sa.Column("drug_licence", sa.Text(), nullable=False),
        sa.Column("state_code", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("upi_id", sa.Text(), nullable=True),
        sa.Column("logo_file_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_prefix", sa.Text(), nullable=False),
        sa.Column("gst_scheme", sa.Text(), server_default="regular", nullable=False),
        sa.Column("template_no", sa.BigInteger(), server_default="1", nullable=False),
        sa.Column("font", sa.Text(), server_default="mukta", nullable=False),
        sa.Column("footer_text", sa.Text(), nullable=True),
        sa.Column("expiry_alert_days", sa.BigInteger(), server_default="90", nullable=False),
        sa.Column("staff_discount_limit_basis_points", sa.BigInteger(), nullable=True),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_stores")),
    )
    op.create_index(
        op.f("ix_stores_store_id_sequence"),
        "stores",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "suppliers",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("area", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("drug_licence", sa.Text(), nullable=True),
        sa.Column("opening_balance_paise", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("archived_at", sa.BigInteger(), nullable=True),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_suppliers")),
    )
    op.create_index(
        op.f("ix_suppliers_store_id_sequence"),
        "suppliers",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("recovery_code_hash", sa.Text(), nullable=True),
        sa.Column("reset_code_hash", sa.Text(), nullable=True),
        sa.Column("reset_code_expires_at", sa.BigInteger(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "appointments",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("doctor_id", sa.Uuid(), nullable=True),
        sa.Column("scheduled_at", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), server_default="booked", nullable=False),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id", "customer_id"],
            ["customers.store_id", "customers.id"],
            name=op.f("fk_appointments_store_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "doctor_id"],
            ["doctors.store_id", "doctors.id"],
            name=op.f("fk_appointments_store_id_doctor_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_appointments")),
    )
    op.create_index(
        op.f("ix_appointments_store_id_sequence"),
        "appointments",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.BigInteger(), nullable=False),
        sa.Column("exchanged_generation", sa.BigInteger(), nullable=True),
        sa.Column("refreshed_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "bills",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("doctor_id", sa.Uuid(), nullable=True),
        sa.Column("seller", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("buyer", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("prescription", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("subtotal_paise", sa.BigInteger(), nullable=False),
        sa.Column("discount_paise", sa.BigInteger(), nullable=False),
        sa.Column("taxable_paise", sa.BigInteger(), nullable=False),
        sa.Column("cgst_paise", sa.BigInteger(), nullable=False),
        sa.Column("sgst_paise", sa.BigInteger(), nullable=False),
        sa.Column("round_off_paise", sa.BigInteger(), nullable=False),
        sa.Column("total_paise", sa.BigInteger(), nullable=False),
        sa.Column("paid_paise", sa.BigInteger(), nullable=False),
        sa.Column("change_paise", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("tenders", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("status", sa.Text(), server_default="active", nullable=False),
        sa.Column("cancelled_at", sa.BigInteger(), nullable=True),
        sa.Column("cancelled_by", sa.Uuid(), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("cancel_refund_paise", sa.BigInteger(), nullable=True),
        sa.Column("excess_refund_paise", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "customer_id"],
            ["customers.store_id", "customers.id"],
            name=op.f("fk_bills_store_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "doctor_id"],
            ["doctors.store_id", "doctors.id"],
            name=op.f("fk_bills_store_id_doctor_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_bills")),
    )
    op.create_index(
        op.f("ix_bills_store_id_business_date"),
        "bills",
        ["store_id", "business_date"],
        unique=False,
        postgresql_where=sa.text("business_date IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bills_store_id_sequence"),
        "bills",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "devices",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("last_synced_at", sa.BigInteger(), nullable=True),
        sa.Column("removed_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["store_counters.store_id"], name=op.f("fk_devices_store_id")
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_devices")),
        sa.UniqueConstraint("store_id", "code", name=op.f("uq_devices_store_id_code")),
    )
    op.create_table(
        "dues_entries",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "customer_id"],
            ["customers.store_id", "customers.id"],
            name=op.f("fk_dues_entries_store_id_customer_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_dues_entries")),
    )
    op.create_index(
        op.f("ix_dues_entries_store_id_sequence"),
        "dues_entries",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_dues_entries_store_id_source_id"),
        "dues_entries",
        ["store_id", "source_id"],
        unique=False,
        postgresql_where=sa.text("source_id IS NOT NULL"),
    )
    op.create_table(
        "files",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["store_counters.store_id"], name=op.f("fk_files_store_id")
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_files")),
    )
    op.create_table(
        "invites",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.Column("accepted_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id"], ["store_counters.store_id"], name=op.f("fk_invites_store_id")
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_invites")),
    )
    op.create_index(op.f("ix_invites_code_hash"), "invites", ["code_hash"], unique=False)
    op.create_table(
        "medicines",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("manufacturer", sa.Text(), nullable=True),
        sa.Column("composition", sa.Text(), nullable=True),
        sa.Column("hsn", sa.Text(), nullable=True),
        sa.Column("gst_rate", sa.BigInteger(), nullable=True),
        sa.Column("units_per_pack", sa.BigInteger(), server_default="1", nullable=False),
        sa.Column("pack_unit", sa.Text(), server_default="piece", nullable=False),
        sa.Column("loose_unit", sa.Text(), server_default="piece", nullable=False),
        sa.Column("rack", sa.Text(), nullable=True),
        sa.Column("schedule", sa.Text(), server_default="none", nullable=False),
        sa.Column("has_expiry", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("reorder_level", sa.BigInteger(), nullable=True),
        sa.Column("reorder_qty", sa.BigInteger(), nullable=True),
        sa.Column("preferred_supplier_id", sa.Uuid(), nullable=True),
        sa.Column("archived_at", sa.BigInteger(), nullable=True),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id", "preferred_supplier_id"],
            ["suppliers.store_id", "suppliers.id"],
            name=op.f("fk_medicines_store_id_preferred_supplier_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_medicines")),
    )
    op.create_index(
        op.f("ix_medicines_store_id_sequence"),
        "medicines",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_index(
        "ix_medicines_store_id_sort_name",
        "medicines",
        ["store_id", sa.literal_column('lower(name COLLATE "C")')],
        unique=False,
        postgresql_where=sa.text("name IS NOT NULL"),
    )
    op.create_table(
        "payments",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("reversed_at", sa.BigInteger(), nullable=True),
        sa.Column("reversed_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "customer_id"],
            ["customers.store_id", "customers.id"],
            name=op.f("fk_payments_store_id_customer_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_store_id_sequence"),
        "payments",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "purchases",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_no", sa.Text(), nullable=False),
        sa.Column("invoice_date", sa.Date(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("footer_discount_paise", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("taxable_paise", sa.BigInteger(), nullable=False),
        sa.Column("tax_paise", sa.BigInteger(), nullable=False),
        sa.Column("total_paise", sa.BigInteger(), nullable=False),
        sa.Column("printed_total_paise", sa.BigInteger(), nullable=True),
        sa.Column(
            "photo_file_ids",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id", "supplier_id"],
            ["suppliers.store_id", "suppliers.id"],
            name=op.f("fk_purchases_store_id_supplier_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_purchases")),
    )
    op.create_index(
        op.f("ix_purchases_store_id_sequence"),
        "purchases",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "supplier_column_mappings",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("layout_key", sa.Text(), nullable=False),
        sa.Column("column_indexes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id", "supplier_id"],
            ["suppliers.store_id", "suppliers.id"],
            name=op.f("fk_supplier_column_mappings_store_id_supplier_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_supplier_column_mappings")),
    )
    op.create_index(
        op.f("ix_supplier_column_mappings_store_id_sequence"),
        "supplier_column_mappings",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "supplier_payments",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("reversed_at", sa.BigInteger(), nullable=True),
        sa.Column("reversed_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "supplier_id"],
            ["suppliers.store_id", "suppliers.id"],
            name=op.f("fk_supplier_payments_store_id_supplier_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_supplier_payments")),
    )
    op.create_index(
        op.f("ix_supplier_payments_store_id_sequence"),
        "supplier_payments",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "supplier_returns",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_paise", sa.BigInteger(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("reversed_at", sa.BigInteger(), nullable=True),
        sa.Column("reversed_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "supplier_id"],
            ["suppliers.store_id", "suppliers.id"],
            name=op.f("fk_supplier_returns_store_id_supplier_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_supplier_returns")),
    )
    op.create_index(
        op.f("ix_supplier_returns_store_id_sequence"),
        "supplier_returns",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "barcodes",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("medicine_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("archived_at", sa.BigInteger(), nullable=True),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id", "medicine_id"],
            ["medicines.store_id", "medicines.id"],
            name=op.f("fk_barcodes_store_id_medicine_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_barcodes")),
    )
    op.create_index(
        op.f("ix_barcodes_store_id_sequence"),
        "barcodes",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "batches",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("medicine_id", sa.Uuid(), nullable=False),
        sa.Column("batch_no", sa.Text(), nullable=False),
        sa.Column("expiry", sa.Date(), nullable=True),
        sa.Column("mrp_paise", sa.BigInteger(), nullable=False),
        sa.Column("purchase_rate_paise", sa.BigInteger(), nullable=True),
        sa.Column("units_per_pack", sa.BigInteger(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("purchase_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("quantity", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id", "medicine_id"],
            ["medicines.store_id", "medicines.id"],
            name=op.f("fk_batches_store_id_medicine_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "purchase_id"],
            ["purchases.store_id", "purchases.id"],
            name=op.f("fk_batches_store_id_purchase_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "supplier_id"],
            ["suppliers.store_id", "suppliers.id"],
            name=op.f("fk_batches_store_id_supplier_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_batches")),
    )
    op.create_index(
        "ix_batches_empty",
        "batches",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("quantity = 0"),
    )
    op.create_index(
        op.f("ix_batches_store_id_medicine_id"),
        "batches",
        ["store_id", "medicine_id"],
        unique=False,
        postgresql_where=sa.text("medicine_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_batches_store_id_sequence"),
        "batches",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "orders",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.Text(), server_default="draft", nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("sent_at", sa.BigInteger(), nullable=True),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id", "purchase_id"],
            ["purchases.store_id", "purchases.id"],
            name=op.f("fk_orders_store_id_purchase_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "supplier_id"],
            ["suppliers.store_id", "suppliers.id"],
            name=op.f("fk_orders_store_id_supplier_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_orders")),
    )
    op.create_index(
        op.f("ix_orders_store_id_sequence"),
        "orders",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "sale_returns",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("bill_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("taxable_paise", sa.BigInteger(), nullable=False),
        sa.Column("cgst_paise", sa.BigInteger(), nullable=False),
        sa.Column("sgst_paise", sa.BigInteger(), nullable=False),
        sa.Column("round_off_paise", sa.BigInteger(), nullable=False),
        sa.Column("total_paise", sa.BigInteger(), nullable=False),
        sa.Column("credited_paise", sa.BigInteger(), nullable=False),
        sa.Column("refund_paise", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("excess_paise", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "bill_id"],
            ["bills.store_id", "bills.id"],
            name=op.f("fk_sale_returns_store_id_bill_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_sale_returns")),
    )
    op.create_index(
        op.f("ix_sale_returns_store_id_bill_id"),
        "sale_returns",
        ["store_id", "bill_id"],
        unique=False,
        postgresql_where=sa.text("bill_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_sale_returns_store_id_business_date"),
        "sale_returns",
        ["store_id", "business_date"],
        unique=False,
        postgresql_where=sa.text("business_date IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_sale_returns_store_id_sequence"),
        "sale_returns",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "shortages",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("medicine_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id", "medicine_id"],
            ["medicines.store_id", "medicines.id"],
            name=op.f("fk_shortages_store_id_medicine_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_shortages")),
    )
    op.create_index(
        op.f("ix_shortages_store_id_sequence"),
        "shortages",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "supplier_item_aliases",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("printed_name", sa.Text(), nullable=False),
        sa.Column("medicine_id", sa.Uuid(), nullable=False),
        sa.Column("edited_at", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("edit_change_id", sa.Uuid(), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id", "medicine_id"],
            ["medicines.store_id", "medicines.id"],
            name=op.f("fk_supplier_item_aliases_store_id_medicine_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "supplier_id"],
            ["suppliers.store_id", "suppliers.id"],
            name=op.f("fk_supplier_item_aliases_store_id_supplier_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_supplier_item_aliases")),
    )
    op.create_index(
        op.f("ix_supplier_item_aliases_store_id_sequence"),
        "supplier_item_aliases",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "bill_lines",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("bill_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column("medicine_id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("manufacturer", sa.Text(), nullable=True),
        sa.Column("hsn", sa.Text(), nullable=True),
        sa.Column("schedule", sa.Text(), nullable=False),
        sa.Column("batch_no", sa.Text(), nullable=False),
        sa.Column("expiry", sa.Date(), nullable=True),
        sa.Column("units_per_pack", sa.BigInteger(), nullable=False),
        sa.Column("pack_unit", sa.Text(), nullable=False),
        sa.Column("loose_unit", sa.Text(), nullable=False),
        sa.Column("quantity", sa.BigInteger(), nullable=False),
        sa.Column("mrp_paise", sa.BigInteger(), nullable=False),
        sa.Column("discount_basis_points", sa.BigInteger(), nullable=False),
        sa.Column("gst_rate", sa.BigInteger(), nullable=False),
        sa.Column("gross_paise", sa.BigInteger(), nullable=False),
        sa.Column("taxable_paise", sa.BigInteger(), nullable=False),
        sa.Column("cgst_paise", sa.BigInteger(), nullable=False),
        sa.Column("sgst_paise", sa.BigInteger(), nullable=False),
        sa.Column("cost_at_sale_paise", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["store_id", "batch_id"],
            ["batches.store_id", "batches.id"],
            name=op.f("fk_bill_lines_store_id_batch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "bill_id"],
            ["bills.store_id", "bills.id"],
            name=op.f("fk_bill_lines_store_id_bill_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "medicine_id"],
            ["medicines.store_id", "medicines.id"],
            name=op.f("fk_bill_lines_store_id_medicine_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_bill_lines")),
    )
    op.create_index(
        op.f("ix_bill_lines_store_id_bill_id"),
        "bill_lines",
        ["store_id", "bill_id"],
        unique=False,
        postgresql_where=sa.text("bill_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bill_lines_store_id_sequence"),
        "bill_lines",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "price_changes",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("previous_mrp_paise", sa.BigInteger(), nullable=False),
        sa.Column("mrp_paise", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "batch_id"],
            ["batches.store_id", "batches.id"],
            name=op.f("fk_price_changes_store_id_batch_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_price_changes")),
    )
    op.create_index(
        op.f("ix_price_changes_store_id_sequence"),
        "price_changes",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "stock_adjustments",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("quantity", sa.BigInteger(), nullable=False),
        sa.Column("target_batch_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "batch_id"],
            ["batches.store_id", "batches.id"],
            name=op.f("fk_stock_adjustments_store_id_batch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "target_batch_id"],
            ["batches.store_id", "batches.id"],
            name=op.f("fk_stock_adjustments_store_id_target_batch_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_stock_adjustments")),
    )
    op.create_index(
        op.f("ix_stock_adjustments_store_id_batch_id"),
        "stock_adjustments",
        ["store_id", "batch_id"],
        unique=False,
        postgresql_where=sa.text("kind = 'count'"),
    )
    op.create_index(
        op.f("ix_stock_adjustments_store_id_sequence"),
        "stock_adjustments",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_table(
        "stock_movements",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("quantity_delta", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "batch_id"],
            ["batches.store_id", "batches.id"],
            name=op.f("fk_stock_movements_store_id_batch_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_stock_movements")),
    )
    op.create_index(
        op.f("ix_stock_movements_store_id_batch_id"),
        "stock_movements",
        ["store_id", "batch_id"],
        unique=False,
        postgresql_where=sa.text("batch_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_stock_movements_store_id_sequence"),
        "stock_movements",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_stock_movements_store_id_source_id"),
        "stock_movements",
        ["store_id", "source_id"],
        unique=False,
        postgresql_where=sa.text("source_id IS NOT NULL"),
    )
    op.create_table(
        "sale_return_lines",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("sale_return_id", sa.Uuid(), nullable=False),
        sa.Column("bill_line_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.BigInteger(), nullable=False),
        sa.Column("is_restocked", sa.Boolean(), nullable=False),
        sa.Column("gross_paise", sa.BigInteger(), nullable=False),
        sa.Column("taxable_paise", sa.BigInteger(), nullable=False),
        sa.Column("cgst_paise", sa.BigInteger(), nullable=False),
        sa.Column("sgst_paise", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "bill_line_id"],
            ["bill_lines.store_id", "bill_lines.id"],
            name=op.f("fk_sale_return_lines_store_id_bill_line_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "sale_return_id"],
            ["sale_returns.store_id", "sale_returns.id"],
            name=op.f("fk_sale_return_lines_store_id_sale_return_id"),
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_sale_return_lines")),
    )
    op.create_index(
        op.f("ix_sale_return_lines_store_id_sale_return_id"),
        "sale_return_lines",
        ["store_id", "sale_return_id"],
        unique=False,
        postgresql_where=sa.text("sale_return_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_sale_return_lines_store_id_sequence"),
        "sale_return_lines",
        ["store_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_sale_return_lines_store_id_sequence"),
        table_name="sale_return_lines",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_sale_return_lines_store_id_sale_return_id"),
        table_name="sale_return_lines",
        postgresql_where=sa.text("sale_return_id IS NOT NULL"),
    )
    op.drop_table("sale_return_lines")
    op.drop_index(
        op.f("ix_stock_movements_store_id_source_id"),
        table_name="stock_movements",
        postgresql_where=sa.text("source_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_stock_movements_store_id_sequence"),
        table_name="stock_movements",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_stock_movements_store_id_batch_id"),
        table_name="stock_movements",
        postgresql_where=sa.text("batch_id IS NOT NULL"),
    )
    op.drop_table("stock_movements")
    op.drop_index(
        op.f("ix_stock_adjustments_store_id_sequence"),
        table_name="stock_adjustments",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_stock_adjustments_store_id_batch_id"),
        table_name="stock_adjustments",
        postgresql_where=sa.text("kind = 'count'"),
    )
    op.drop_table("stock_adjustments")
    op.drop_index(
        op.f("ix_price_changes_store_id_sequence"),
        table_name="price_changes",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("price_changes")
    op.drop_index(
        op.f("ix_bill_lines_store_id_sequence"),
        table_name="bill_lines",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_bill_lines_store_id_bill_id"),
        table_name="bill_lines",
        postgresql_where=sa.text("bill_id IS NOT NULL"),
    )
    op.drop_table("bill_lines")
    op.drop_index(
        op.f("ix_supplier_item_aliases_store_id_sequence"),
        table_name="supplier_item_aliases",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("supplier_item_aliases")
    op.drop_index(
        op.f("ix_shortages_store_id_sequence"),
        table_name="shortages",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("shortages")
    op.drop_index(
        op.f("ix_sale_returns_store_id_sequence"),
        table_name="sale_returns",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_sale_returns_store_id_business_date"),
        table_name="sale_returns",
        postgresql_where=sa.text("business_date IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_sale_returns_store_id_bill_id"),
        table_name="sale_returns",
        postgresql_where=sa.text("bill_id IS NOT NULL"),
    )
    op.drop_table("sale_returns")
    op.drop_index(
        op.f("ix_orders_store_id_sequence"),
        table_name="orders",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("orders")
    op.drop_index(
        op.f("ix_batches_store_id_sequence"),
        table_name="batches",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_batches_store_id_medicine_id"),
        table_name="batches",
        postgresql_where=sa.text("medicine_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_batches_empty", table_name="batches", postgresql_where=sa.text("quantity = 0")
    )
    op.drop_table("batches")
    op.drop_index(
        op.f("ix_barcodes_store_id_sequence"),
        table_name="barcodes",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("barcodes")
    op.drop_index(
        op.f("ix_supplier_returns_store_id_sequence"),
        table_name="supplier_returns",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("supplier_returns")
    op.drop_index(
        op.f("ix_supplier_payments_store_id_sequence"),
        table_name="supplier_payments",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("supplier_payments")
    op.drop_index(
        op.f("ix_supplier_column_mappings_store_id_sequence"),
        table_name="supplier_column_mappings",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("supplier_column_mappings")
    op.drop_index(
        op.f("ix_purchases_store_id_sequence"),
        table_name="purchases",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("purchases")
    op.drop_index(
        op.f("ix_payments_store_id_sequence"),
        table_name="payments",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("payments")
    op.drop_index(
        "ix_medicines_store_id_sort_name",
        table_name="medicines",
        postgresql_where=sa.text("name IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_medicines_store_id_sequence"),
        table_name="medicines",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("medicines")
    op.drop_index(op.f("ix_invites_code_hash"), table_name="invites")
    op.drop_table("invites")
    op.drop_table("files")
    op.drop_index(
        op.f("ix_dues_entries_store_id_source_id"),
        table_name="dues_entries",
        postgresql_where=sa.text("source_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_dues_entries_store_id_sequence"),
        table_name="dues_entries",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("dues_entries")
    op.drop_table("devices")
    op.drop_index(
        op.f("ix_bills_store_id_sequence"),
        table_name="bills",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_bills_store_id_business_date"),
        table_name="bills",
        postgresql_where=sa.text("business_date IS NOT NULL"),
    )
    op.drop_table("bills")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        op.f("ix_appointments_store_id_sequence"),
        table_name="appointments",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("appointments")
    op.drop_table("users")
    op.drop_index(
        op.f("ix_suppliers_store_id_sequence"),
        table_name="suppliers",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("suppliers")
    op.drop_index(
        op.f("ix_stores_store_id_sequence"),
        table_name="stores",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("stores")
    op.drop_table("store_counters")
    op.drop_table("stock_alerts")
    op.drop_table("stock_alert_summaries")
    op.drop_table("rate_limit_counters")
    op.drop_table("prefix_claims")
    op.drop_index(op.f("ix_outbox_mails_next_attempt_at"), table_name="outbox_mails")
    op.drop_table("outbox_mails")
    op.drop_index(
        op.f("ix_members_store_id_sequence"),
        table_name="members",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_index(op.f("ix_members_id"), table_name="members")
    op.drop_table("members")
    op.drop_index(
        op.f("ix_doctors_store_id_sequence"),
        table_name="doctors",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("doctors")
    op.drop_index(
        op.f("ix_day_closings_store_id_sequence"),
        table_name="day_closings",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("day_closings")
    op.drop_index(
        op.f("ix_customers_store_id_sequence"),
        table_name="customers",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("customers")
    op.drop_index(
        op.f("ix_cash_payouts_store_id_sequence"),
        table_name="cash_payouts",
        postgresql_where=sa.text("sequence IS NOT NULL"),
    )
    op.drop_table("cash_payouts")
    op.drop_table("applied_changes")
