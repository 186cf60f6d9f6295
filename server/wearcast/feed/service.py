"""Publishing posts and reacting to them."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wearcast.clock import get_current_time
from wearcast.database import release_connection
from wearcast.errors import ErrorCode, InvalidFieldError, NotFoundError
from wearcast.feed.enums import PostStatus, ReportReason
from wearcast.feed.locks import lock_post
from wearcast.feed.models import Block, Like, PostRecord, PostStyleTag, Report, SavedPost
from wearcast.feed.queries import IS_VIEWABLE
from wearcast.feed.schemas import PostCreate
from wearcast.fittings.models import FittingRecord
from wearcast.media.images import EncodedImage
from wearcast.media.models import MediaPurpose
from wearcast.media.schemas import MediaSize
from wearcast.media.service import require_owned_media, store_media
from wearcast.media.storage import MediaStorage
from wearcast.rate_limits import RateLimit, consume_rate_limit, refund_rate_limit

POST_LIMIT = RateLimit("post", 30, timedelta(days=1), ErrorCode.POST_LIMIT_REACHED)
REPORT_THRESHOLD = 5


async def resolve_source_path(session: AsyncSession, author_id: UUID, body: PostCreate) -> str:
    """Return the path of the image to publish. The purpose check excludes the body photo."""
    if body.image_path is not None:
        await require_owned_media(session, author_id, MediaPurpose.POST, [body.image_path])
        return body.image_path
    result_path = await session.scalar(
        select(FittingRecord.result_path).where(
            FittingRecord.id == body.fitting_id, FittingRecord.owner_id == author_id
        )
    )
    if result_path is None:
        raise NotFoundError("The result of fitting_id", body.fitting_id)
    return result_path


async def is_own_post(session: AsyncSession, author_id: UUID, post_id: UUID) -> bool:
    is_match = exists().where(PostRecord.id == post_id, PostRecord.author_id == author_id)
    return (await session.execute(select(is_match))).scalar_one()


async def create_post(
    session: AsyncSession, storage: MediaStorage, author_id: UUID, body: PostCreate
) -> UUID:
    """Publish a copy of the image, so that the post exposes no private path and outlives it."""
    post_id = body.id or uuid4()
    if await is_own_post(session, author_id, post_id):
        return post_id
    source_path = await resolve_source_path(session, author_id, body)
    await consume_rate_limit(session, POST_LIMIT, author_id)
    await release_connection(session)

    image = EncodedImage(
        content=await storage.read_image(source_path),
        extension=source_path.rpartition(".")[2],
        thumbnail=await storage.read_image(source_path, MediaSize.THUMBNAIL),
    )
    image_path = await store_media(session, storage, author_id, MediaPurpose.POST, image)
    now = get_current_time()
    inserted_id = await session.scalar(
        insert(PostRecord)
        .values(
            id=post_id,
            author_id=author_id,
            image_path=image_path,
            caption=body.caption,
            created_at=now,
        )
        .on_conflict_do_nothing(index_elements=[PostRecord.id])
        .returning(PostRecord.id)
    )
    if inserted_id is None:
        # The rollback leaves the copied image without an owner, for the clean-up job.
        await session.rollback()
        if not await is_own_post(session, author_id, post_id):
            raise NotFoundError("id", post_id)
        # A concurrent request with the same ID has created and counted the post.
        await refund_rate_limit(session, POST_LIMIT, author_id)
        return post_id

    session.add_all(
        PostStyleTag(post_id=post_id, style_tag=style_tag, position=position, created_at=now)
        for position, style_tag in enumerate(body.style_tags)
    )
    await session.flush()
    return post_id


async def add_reaction(
    session: AsyncSession, model: type[Like | SavedPost], user_id: UUID, post_id: UUID
) -> None:
    await lock_post(session, user_id, post_id, IS_VIEWABLE)
    await session.execute(
        insert(model).values(post_id=post_id, user_id=user_id).on_conflict_do_nothing()
    )


async def remove_reaction(
    session: AsyncSession, model: type[Like | SavedPost], user_id: UUID, post_id: UUID
) -> None:
    await lock_post(session, user_id, post_id)
    await session.execute(delete(model).where(model.post_id == post_id, model.user_id == user_id))


async def lock_foreign_post(session: AsyncSession, user_id: UUID, post_id: UUID) -> PostRecord:
    # The post need not be viewable: a user can report it, which hides it, and then block.
    post = await lock_post(session, user_id, post_id)
    if post.author_id == user_id:
        raise InvalidFieldError("post_id", "users cannot report or block their own post")
    return post


async def report_post(
    session: AsyncSession, user_id: UUID, post_id: UUID, reason: ReportReason
) -> None:
    post = await lock_foreign_post(session, user_id, post_id)
    await session.execute(
        insert(Report)
        .values(post_id=post_id, user_id=user_id, reason=reason)
        .on_conflict_do_nothing()
    )
    await session.refresh(post, ["report_count"])
    if post.status is PostStatus.VISIBLE and post.report_count >= REPORT_THRESHOLD:
        post.status = PostStatus.HIDDEN
        post.is_under_review = True


async def block_author(session: AsyncSession, user_id: UUID, post_id: UUID) -> None:
    post = await lock_foreign_post(session, user_id, post_id)
    await session.execute(
        insert(Block).values(user_id=user_id, author_id=post.author_id).on_conflict_do_nothing()
    )
