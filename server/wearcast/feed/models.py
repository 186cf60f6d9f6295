from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, SmallInteger, text
from sqlalchemy.orm import Mapped, mapped_column

from wearcast.accounts.models import User
from wearcast.clock import get_current_time
from wearcast.database import Base, create_enum_type
from wearcast.feed.enums import ModerationAction, PostStatus, ReportReason
from wearcast.media.models import MediaFile


class PostRecord(Base):
    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
        Index(
            None,
            "queue_priority",
            "created_at",
            "id",
            postgresql_where=text("queue_priority IS NOT NULL"),
        ),
        CheckConstraint("char_length(caption) <= 300", name="caption_length"),
        CheckConstraint("like_count >= 0 AND report_count >= 0", name="count_range"),
        CheckConstraint("status = 'hidden' OR NOT is_under_review", name="under_review_is_hidden"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    image_path: Mapped[str] = mapped_column(ForeignKey(MediaFile.path), unique=True)
    caption: Mapped[str]
    status: Mapped[PostStatus] = mapped_column(
        create_enum_type(PostStatus), default=PostStatus.VISIBLE
    )
    # True from the report that hid the post until a moderator decides.
    is_under_review: Mapped[bool] = mapped_column(default=False)
    # Triggers maintain both counts, so they also follow the cascade of an account deletion.
    like_count: Mapped[int] = mapped_column(server_default="0")
    report_count: Mapped[int] = mapped_column(server_default="0")
    # The order of the moderation queue, highest first; null for a post outside the queue.
    queue_priority: Mapped[int | None] = mapped_column(
        SmallInteger,
        Computed(
            "CASE WHEN is_under_review THEN 2 WHEN status = 'hidden' THEN 0"
            " WHEN report_count > 0 THEN 1 END",
            persisted=True,
        ),
    )
    created_at: Mapped[datetime]


class PostStyleTag(Base):
    __tablename__ = "post_style_tags"
    __table_args__ = (Index(None, "style_tag", "created_at", "post_id"),)

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey(PostRecord.id, ondelete="CASCADE"), primary_key=True
    )
    style_tag: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(SmallInteger)
    # The post's own value, so that one index gives a page of a rare or a common tag in order.
    created_at: Mapped[datetime]


class Reaction(Base):
    """Something that a user can do once to a post."""

    __abstract__ = True

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey(PostRecord.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Like(Reaction):
    __tablename__ = "likes"
    __table_args__ = (Index(None, "user_id"),)


class SavedPost(Reaction):
    __tablename__ = "saved_posts"
    __table_args__ = (Index(None, "user_id", "created_at", "post_id"),)


class Report(Reaction):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "user_id"),)

    reason: Mapped[ReportReason] = mapped_column(create_enum_type(ReportReason))
    # Set when a moderator restores the post. The row stays, so that the user cannot report again.
    is_dismissed: Mapped[bool] = mapped_column(default=False)


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("user_id <> author_id", name="other_author"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    author_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ModerationDecision(Base):
    __tablename__ = "moderation_decisions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    post_id: Mapped[UUID] = mapped_column(ForeignKey(PostRecord.id, ondelete="CASCADE"), index=True)
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    action: Mapped[ModerationAction] = mapped_column(create_enum_type(ModerationAction))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
