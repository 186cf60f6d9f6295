from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query
from sqlalchemy import delete, func, select

from wearcast.accounts.dependencies import CurrentUser
from wearcast.context import Context, Transaction
from wearcast.feed import queries, service
from wearcast.feed.locks import lock_post
from wearcast.feed.models import Block, Like, SavedPost
from wearcast.feed.schemas import BlockSummary, Post, PostCreate, PostPage, ReportCreate
from wearcast.items.schemas import StyleTag
from wearcast.media.cleanup import discard_media
from wearcast.pagination import Cursor
from wearcast.schemas import EMPTY_AS_NONE

router = APIRouter(tags=["feed"])


@router.get("/posts")
async def list_posts(
    user: CurrentUser,
    session: Transaction,
    context: Context,
    style_tag: Annotated[StyleTag | None, EMPTY_AS_NONE, Query()] = None,
    cursor: Cursor = None,
) -> PostPage:
    """List visible posts, newest first, except those that the caller has reported or blocked."""
    query = queries.FEED_POSTS if style_tag is None else queries.TAGGED_POSTS
    page = await query.select_page(session, cursor, {"viewer_id": user.id, "style_tag": style_tag})
    return queries.build_post_page(page, context.media_signer)


@router.post("/posts", status_code=201)
async def create_post(
    body: PostCreate, user: CurrentUser, session: Transaction, context: Context
) -> Post:
    # Read first, because a rollback in the service expires the attributes of `user`.
    author_id = user.id
    post_id = await service.create_post(session, context.media_storage, author_id, body)
    return await queries.select_post(session, context.media_signer, author_id, post_id)


@router.get("/posts/{post_id}")
async def get_post(
    post_id: UUID, user: CurrentUser, session: Transaction, context: Context
) -> Post:
    """Return a post of the caller's feed, or one of their own even if it is hidden."""
    return await queries.select_post(session, context.media_signer, user.id, post_id)


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(
    post_id: UUID,
    user: CurrentUser,
    session: Transaction,
    context: Context,
    background_tasks: BackgroundTasks,
) -> None:
    """Delete one of the caller's posts and its image."""
    post = await lock_post(session, user.id, post_id, queries.IS_OWN)
    await session.delete(post)
    await session.flush()
    await discard_media(session, context, background_tasks, post.image_path)


@router.put("/posts/{post_id}/like", status_code=204)
async def like_post(post_id: UUID, user: CurrentUser, session: Transaction) -> None:
    await service.add_reaction(session, Like, user.id, post_id)


@router.delete("/posts/{post_id}/like", status_code=204)
async def unlike_post(post_id: UUID, user: CurrentUser, session: Transaction) -> None:
    await service.remove_reaction(session, Like, user.id, post_id)


@router.put("/posts/{post_id}/save", status_code=204)
async def save_post(post_id: UUID, user: CurrentUser, session: Transaction) -> None:
    await service.add_reaction(session, SavedPost, user.id, post_id)


@router.delete("/posts/{post_id}/save", status_code=204)
async def unsave_post(post_id: UUID, user: CurrentUser, session: Transaction) -> None:
    await service.remove_reaction(session, SavedPost, user.id, post_id)


@router.post("/posts/{post_id}/reports", status_code=204)
async def report_post(
    post_id: UUID, body: ReportCreate, user: CurrentUser, session: Transaction
) -> None:
    """Report another user's post. Only the caller's first report of a post counts."""
    await service.report_post(session, user.id, post_id, body.reason)


@router.post("/posts/{post_id}/block-author", status_code=204)
async def block_author(post_id: UUID, user: CurrentUser, session: Transaction) -> None:
    """Remove all posts by the author of this post from the caller's lists."""
    await service.block_author(session, user.id, post_id)


@router.get("/profile/posts")
async def list_own_posts(
    user: CurrentUser, session: Transaction, context: Context, cursor: Cursor = None
) -> PostPage:
    """List the caller's posts, newest first, including hidden ones."""
    page = await queries.OWN_POSTS.select_page(session, cursor, {"viewer_id": user.id})
    return queries.build_post_page(page, context.media_signer)


@router.get("/profile/saved-posts")
async def list_saved_posts(
    user: CurrentUser, session: Transaction, context: Context, cursor: Cursor = None
) -> PostPage:
    """List the posts of the caller's feed that they have saved, most recently saved first."""
    page = await queries.SAVED_POSTS.select_page(session, cursor, {"viewer_id": user.id})
    return queries.build_post_page(page, context.media_signer)


@router.get("/profile/blocks")
async def get_block_summary(user: CurrentUser, session: Transaction) -> BlockSummary:
    result = await session.execute(select(func.count()).where(Block.user_id == user.id))
    return BlockSummary(blocked_count=result.scalar_one())


@router.delete("/profile/blocks", status_code=204)
async def clear_blocks(user: CurrentUser, session: Transaction) -> None:
    await session.execute(delete(Block).where(Block.user_id == user.id))
