from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wearcast.feed.enums import PostStatus, ReportReason
from wearcast.items.schemas import StyleTags
from wearcast.media.schemas import MediaPath
from wearcast.schemas import Page, RequestSchema, ResponseSchema, Text

Caption = Annotated[Text, Field(max_length=300)]


class PostCreate(RequestSchema):
    image_path: MediaPath
    caption: Caption
    style_tags: StyleTags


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
