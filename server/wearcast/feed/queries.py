"""Reading posts on behalf of the user whose ID is bound as `viewer_id`."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, bindparam, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.errors import NotFoundError
from wearcast.feed.enums import PostStatus
from wearcast.feed.models import Block, Like, PostRecord, PostStyleTag, Reaction, Report, SavedPost
from wearcast.feed.schemas import Post, PostPage
from wearcast.media.schemas import MediaSize
from wearcast.media.signing import MediaSigner
from wearcast.pagination import PagedQuery, RowPage

VIEWER_ID = bindparam("viewer_id", type_=PostRecord.author_id.type)


def build_has_reaction_clause(model: type[Reaction]) -> ColumnElement[bool]:
    # For EXISTS, PostgreSQL would hash all of the viewer's rows instead of probing one page.
    reaction = select(true()).where(model.post_id == PostRecord.id, model.user_id == VIEWER_ID)
    return reaction.correlate(PostRecord).scalar_subquery().is_not(None)


IS_OWN = PostRecord.author_id == VIEWER_ID
IS_IN_FEED = (
    (PostRecord.status == PostStatus.VISIBLE)
    & ~exists().where(Report.post_id == PostRecord.id, Report.user_id == VIEWER_ID)
    & ~exists().where(Block.author_id == PostRecord.author_id, Block.user_id == VIEWER_ID)
)
IS_VIEWABLE = IS_OWN | IS_IN_FEED

STYLE_TAGS = (
    select(PostStyleTag.style_tag)
    .where(PostStyleTag.post_id == PostRecord.id)
    .order_by(PostStyleTag.position)
    .correlate(PostRecord)
)
SELECT_POST_CONTENT = select(
    PostRecord.id,
    PostRecord.image_path,
    PostRecord.caption,
    func.array(STYLE_TAGS.scalar_subquery()).label("style_tags"),
    PostRecord.like_count,
    PostRecord.status,
    PostRecord.is_under_review,
    PostRecord.created_at,
)
SELECT_POSTS = SELECT_POST_CONTENT.add_columns(
    build_has_reaction_clause(Like).label("is_liked"),
    build_has_reaction_clause(SavedPost).label("is_saved"),
    IS_OWN.label("is_own"),
)

FEED_POSTS = PagedQuery(SELECT_POSTS.where(IS_IN_FEED), [PostRecord.created_at, PostRecord.id])
TAGGED_POSTS = PagedQuery(
    SELECT_POSTS.join(PostStyleTag).where(
        IS_IN_FEED, PostStyleTag.style_tag == bindparam("style_tag")
    ),
    [PostStyleTag.created_at, PostStyleTag.post_id],
)
OWN_POSTS = PagedQuery(SELECT_POSTS.where(IS_OWN), [PostRecord.created_at, PostRecord.id])
SAVED_POSTS = PagedQuery(
    SELECT_POSTS.join(SavedPost).where(IS_IN_FEED, SavedPost.user_id == VIEWER_ID),
    [SavedPost.created_at, SavedPost.post_id],
)


def get_public_path(image_path: str) -> str:
    """Return the path to sign. Its prefix makes `get_media` refuse the signature."""
    return f"posts/{image_path}"


def build_post_fields(row: Row[*tuple[Any, ...]], signer: MediaSigner) -> dict[str, Any]:
    # Only its author and moderators can read a hidden post, and they still see its image.
    is_visible = row.status is PostStatus.VISIBLE
    # One signature covers both sizes, and signing is a large part of a page's cost.
    image_url = signer.create_url(get_public_path(row.image_path) if is_visible else row.image_path)
    return {
        **row._asdict(),
        "image_url": image_url,
        "thumbnail_url": f"{image_url}&size={MediaSize.THUMBNAIL}",
    }


def build_post_page(page: RowPage, signer: MediaSigner) -> PostPage:
    posts = [Post.model_validate(build_post_fields(row, signer)) for row in page.rows]
    return PostPage(items=posts, next_cursor=page.next_cursor)


async def select_post(
    session: AsyncSession, signer: MediaSigner, viewer_id: UUID, post_id: UUID
) -> Post:
    statement = SELECT_POSTS.where(PostRecord.id == post_id, IS_VIEWABLE)
    row = (await session.execute(statement, {"viewer_id": viewer_id})).one_or_none()
    if row is None:
        raise NotFoundError("post_id", post_id)
    return Post.model_validate(build_post_fields(row, signer))
