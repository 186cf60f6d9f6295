from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from wearcast.feed.enums import PostStatus, ReportReason
from wearcast.items.schemas import StyleTags
from wearcast.media.schemas import MediaPath
from wearcast.schemas import Page, RequestSchema, ResponseSchema, Text

Caption = Annotated[Text, Field(max_length=300)]


class PostCreate(RequestSchema):
    """A post of either an upload with the purpose `post` or the result of a fitting."""

    id: UUID | None = Field(
        default=None, description="A repeated request with the same ID returns the first post"
    )
    image_path: MediaPath | None = None
    fitting_id: UUID | None = None
    caption: Caption = ""
    style_tags: StyleTags = Field(default_factory=list)

    @model_validator(mode="after")
    def require_one_source(self) -> Self:
        if (self.image_path is None) == (self.fitting_id is None):
            raise ValueError("exactly one of image_path and fitting_id is required")
        return self


class PostContent(ResponseSchema):
    """The public fields of a post. None of them may identify its author."""

    id: UUID
    image_url: str
    thumbnail_url: str
    caption: str
    style_tags: list[str]
    like_count: int
    status: PostStatus
    is_under_review: bool = Field(description="Hidden by reports, and no moderator has decided")
    created_at: datetime


class Post(PostContent):
    is_liked: bool
    is_saved: bool
    is_own: bool


class PostPage(Page[Post]):
    pass


class ReportCreate(RequestSchema):
    reason: ReportReason


class BlockSummary(ResponseSchema):
    blocked_count: int


class ReportCounts(ResponseSchema):
    spam: int
    offensive: int
    other: int


class ReportedPost(PostContent):
    report_count: int
    report_counts: ReportCounts


class ReportedPostPage(Page[ReportedPost]):
    pass
