"""Create posts, the reactions to them, blocks and moderation decisions."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem

revision = "0003"
down_revision = "0002"

QUEUE_PRIORITY = (
    "CASE WHEN is_under_review THEN 2 WHEN status = 'hidden' THEN 0"
    " WHEN report_count > 0 THEN 1 END"
)

COUNT_TRIGGERS = """
CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE posts SET like_count = like_count + 1 WHERE id = NEW.post_id;
    ELSE
        UPDATE posts SET like_count = like_count - 1 WHERE id = OLD.post_id;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON likes
FOR EACH ROW EXECUTE FUNCTION update_like_count();

CREATE FUNCTION update_report_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' AND NOT OLD.is_dismissed THEN
        UPDATE posts SET report_count = report_count - 1 WHERE id = OLD.post_id;
    END IF;
    IF TG_OP <> 'DELETE' AND NOT NEW.is_dismissed THEN
        UPDATE posts SET report_count = report_count + 1 WHERE id = NEW.post_id;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER update_report_count AFTER INSERT OR UPDATE OR DELETE ON reports
FOR EACH ROW EXECUTE FUNCTION update_report_count();
"""


def build_parent_column(
    name: str, parent_table: str, *, primary_key: bool = False, index: bool = False
) -> sa.Column[UUID]:
    key = sa.ForeignKey(f"{parent_table}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), key, nullable=False, primary_key=primary_key, index=index)


def create_table(name: str, *schema_items: SchemaItem) -> None:
    created_at = sa.Column("created_at", sa.DateTime(timezone=True), nullable=False)
    op.create_table(name, *schema_items, created_at)


def create_reaction_table(name: str, *schema_items: SchemaItem) -> None:
    create_table(
        name,
        build_parent_column("post_id", "posts", primary_key=True),
        build_parent_column("user_id", "users", primary_key=True),
        *schema_items,
    )


def create_post_tables() -> None:
    create_table(
        "posts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_parent_column("author_id", "users"),
        sa.Column(
            "image_path", sa.Text(), sa.ForeignKey("media_files.path"), nullable=False, unique=True
        ),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("status", sa.Enum("visible", "hidden", name="post_status"), nullable=False),
        sa.Column("is_under_review", sa.Boolean(), nullable=False),
        sa.Column("like_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("report_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("queue_priority", sa.SmallInteger(), sa.Computed(QUEUE_PRIORITY, persisted=True)),
        sa.CheckConstraint("char_length(caption) <= 300", name="caption_length"),
        sa.CheckConstraint("like_count >= 0 AND report_count >= 0", name="count_range"),
        sa.CheckConstraint(
            "status = 'hidden' OR NOT is_under_review", name="under_review_is_hidden"
        ),
    )
    op.create_index(None, "posts", ["created_at", "id"])
    op.create_index(None, "posts", ["author_id", "created_at", "id"])
    op.create_index(
        None,
        "posts",
        ["queue_priority", "created_at", "id"],
        postgresql_where=sa.text("queue_priority IS NOT NULL"),
    )
    create_table(
        "post_style_tags",
        build_parent_column("post_id", "posts", primary_key=True),
        sa.Column("style_tag", sa.Text(), primary_key=True),
        sa.Column("position", sa.SmallInteger(), nullable=False),
    )
    op.create_index(None, "post_style_tags", ["style_tag", "created_at", "post_id"])


def upgrade() -> None:
    create_post_tables()
    create_reaction_table("likes")
    op.create_index(None, "likes", ["user_id"])
    create_reaction_table("saved_posts")
    op.create_index(None, "saved_posts", ["user_id", "created_at", "post_id"])
    reason_type = sa.Enum("spam", "offensive", "other", name="report_reason")
    create_reaction_table(
        "reports",
        sa.Column("reason", reason_type, nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
    )
    op.create_index(None, "reports", ["user_id"])
    create_table(
        "blocks",
        build_parent_column("user_id", "users", primary_key=True),
        build_parent_column("author_id", "users", primary_key=True, index=True),
        sa.CheckConstraint("user_id <> author_id", name="other_author"),
    )
    moderator_key = sa.ForeignKey("users.id", ondelete="SET NULL")
    create_table(
        "moderation_decisions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_parent_column("post_id", "posts", index=True),
        sa.Column("moderator_id", sa.Uuid(), moderator_key, index=True),
        sa.Column("action", sa.Enum("hide", "restore", name="moderation_action"), nullable=False),
    )
    op.execute(COUNT_TRIGGERS)


def downgrade() -> None:
    reaction_tables = ("reports", "saved_posts", "likes")
    for table in ("moderation_decisions", "blocks", *reaction_tables, "post_style_tags", "posts"):
        op.drop_table(table)
    op.execute("DROP FUNCTION update_like_count, update_report_count")
    for enum_name in ("moderation_action", "report_reason", "post_status"):
        sa.Enum(name=enum_name).drop(op.get_bind())
