"""Create items, outfits, wear logs, planned outfits and their sync state."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql
from sqlalchemy.schema import SchemaItem

revision = "0002"
down_revision = "0001"

CATEGORIES = ("top", "bottom", "outerwear", "dress", "shoes", "bag", "accessory")
COLORS = (
    "black,white,grey,beige,brown,red,burgundy,orange,yellow,green,olive,teal,blue,navy,purple,pink"
)
RECORD_TYPES = ("item", "outfit", "wear_log", "planned_outfit")
LINK_TABLES = {
    "outfit_items": "outfits",
    "wear_log_items": "wear_logs",
    "planned_outfit_items": "planned_outfits",
}


def create_owner_key() -> sa.ForeignKey:
    return sa.ForeignKey("users.id", ondelete="CASCADE")


def create_record_table(name: str, *schema_items: SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("owner_id", sa.Uuid(), create_owner_key(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        *schema_items,
    )
    op.create_index(f"ix_{name}_owner_id_revision", name, ["owner_id", "revision"])


def build_merge_columns() -> list[SchemaItem]:
    return [
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(), nullable=False),
        sa.Column("clamped_timestamps", postgresql.JSONB(), nullable=False, server_default="{}"),
    ]


def build_outfit_id_column() -> SchemaItem:
    outfit_key = sa.ForeignKey("outfits.id", ondelete="SET NULL")
    return sa.Column("outfit_id", sa.Uuid(), outfit_key, index=True)


def create_sync_tables() -> None:
    op.create_table(
        "database_epoch",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("value", sa.Uuid(), nullable=False, server_default=sa.func.gen_random_uuid()),
        sa.CheckConstraint("id = 1", name="single_row"),
    )
    op.execute("INSERT INTO database_epoch (id) VALUES (1)")
    op.create_table(
        "closet_revisions",
        sa.Column("owner_id", sa.Uuid(), create_owner_key(), primary_key=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
    )
    op.create_table(
        "tombstones",
        sa.Column("owner_id", sa.Uuid(), create_owner_key(), primary_key=True),
        sa.Column("record_type", sa.Enum(*RECORD_TYPES, name="record_type"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
    )
    op.create_index("ix_tombstones_owner_id_revision", "tombstones", ["owner_id", "revision"])


def create_items_table() -> None:
    category_type = sa.Enum(*CATEGORIES, name="category")
    create_record_table(
        "items",
        *build_merge_columns(),
        sa.Column(
            "photo_path", sa.Text(), sa.ForeignKey("media_files.path"), nullable=False, index=True
        ),
        sa.Column("cutout_path", sa.Text(), sa.ForeignKey("media_files.path"), index=True),
        sa.Column("use_cutout", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", category_type, nullable=False),
        sa.Column("category_history", postgresql.ARRAY(category_type), nullable=False),
        sa.Column("colors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("seasons", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("style_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("warmth", sa.SmallInteger(), nullable=False),
        sa.Column("waterproof", sa.Boolean(), nullable=False),
        sa.Column("brand", sa.Text()),
        sa.Column("price", sa.Numeric(12, 2)),
        sa.Column("purchased_on", sa.Date()),
        sa.Column("ai_tagged", sa.Boolean(), nullable=False),
        sa.Column("status", sa.Enum("active", "archived", name="item_status"), nullable=False),
        sa.Column("is_unavailable", sa.Boolean(), nullable=False),
        sa.Column("is_prioritized", sa.Boolean(), nullable=False),
        sa.Column("wear_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("last_worn_on", sa.Date()),
        sa.CheckConstraint("char_length(name) <= 40", name="name_length"),
        sa.CheckConstraint("cardinality(colors) BETWEEN 1 AND 3", name="color_count"),
        sa.CheckConstraint("cardinality(style_tags) <= 5", name="style_tag_count"),
        sa.CheckConstraint("warmth BETWEEN 1 AND 5", name="warmth_range"),
        sa.CheckConstraint("price >= 0", name="price_range"),
        sa.CheckConstraint("cutout_path IS NOT NULL OR NOT use_cutout", name="used_cutout_exists"),
        sa.CheckConstraint("(wear_count > 0) = (last_worn_on IS NOT NULL)", name="wear_consistent"),
        sa.CheckConstraint(f"colors <@ '{{{COLORS}}}'", name="colors_values"),
        sa.CheckConstraint("seasons <@ '{spring,summer,autumn,winter}'", name="seasons_values"),
    )


def upgrade() -> None:
    create_sync_tables()
    create_items_table()
    create_record_table(
        "outfits",
        *build_merge_columns(),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("occasion", sa.Text()),
        sa.Column("source", sa.Enum("manual", "recommended", name="outfit_source"), nullable=False),
        sa.Column("layout", postgresql.JSONB()),
        sa.CheckConstraint("char_length(name) <= 40", name="name_length"),
    )
    create_record_table(
        "wear_logs",
        build_outfit_id_column(),
        sa.Column("worn_on", sa.Date(), nullable=False),
        sa.Column("temp_c", sa.Double()),
    )
    create_record_table(
        "planned_outfits",
        build_outfit_id_column(),
        sa.Column("planned_on", sa.Date(), nullable=False),
        sa.UniqueConstraint("owner_id", "planned_on", deferrable=True, initially="DEFERRED"),
    )
    for link_table, record_table in LINK_TABLES.items():
        record_key = sa.ForeignKey(f"{record_table}.id", ondelete="CASCADE")
        item_key = sa.ForeignKey("items.id", ondelete="CASCADE")
        op.create_table(
            link_table,
            sa.Column("record_id", sa.Uuid(), record_key, primary_key=True),
            sa.Column("item_id", sa.Uuid(), item_key, primary_key=True, index=True),
            sa.Column("position", sa.SmallInteger(), nullable=False),
        )


def downgrade() -> None:
    record_tables = ("planned_outfits", "wear_logs", "outfits", "items")
    for table in (*LINK_TABLES, *record_tables, "tombstones", "closet_revisions", "database_epoch"):
        op.drop_table(table)
    for enum_name in ("outfit_source", "item_status", "category", "record_type"):
        sa.Enum(name=enum_name).drop(op.get_bind())
