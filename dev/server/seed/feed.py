"""Writes the posts, with their likes, saves and reports."""

import asyncio
from collections.abc import Mapping
from datetime import timedelta
from random import Random
from uuid import UUID

from PIL import Image
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.demo_data import GARMENTS_BY_SLUG, POSTS, DemoPost
from dev.server.seed.flat_lay import compose_post_image
from wearcast.accounts.models import User
from wearcast.clock import get_current_time
from wearcast.concurrency import run_cpu_bound
from wearcast.feed.models import Like, PostRecord, PostStyleTag, SavedPost
from wearcast.feed.schemas import PostCreate
from wearcast.feed.service import add_reaction, create_post, report_post
from wearcast.media.images import EncodedImage, encode_image
from wearcast.media.models import MediaPurpose
from wearcast.media.service import store_media
from wearcast.media.storage import MediaStorage

# These accounts have no name and no password. The first few post, and the others react.
MEMBER_EMAILS = [f"member{number}@example.com" for number in range(1, 41)]
AUTHOR_COUNT = 6
MIN_LIKE_COUNT = 3
POST_INTERVAL = timedelta(hours=11)
BACKGROUNDS = ("#dfe7ec", "#ece2d3", "#f6e6cf", "#dfe6d8", "#f3e0d8", "#e6e0ec", "#e9e6d6")


async def is_feed_seeded(session: AsyncSession) -> bool:
    return await session.scalar(select(User.id).where(User.email.in_(MEMBER_EMAILS))) is not None


def encode_post_image(
    post: DemoPost, index: int, drawings_by_slug: Mapping[str, Image.Image]
) -> EncodedImage:
    image = compose_post_image(
        {GARMENTS_BY_SLUG[slug].category: drawings_by_slug[slug] for slug in post.slugs},
        background=BACKGROUNDS[index % len(BACKGROUNDS)],
        is_mirrored=index % 3 == 1,
    )
    return encode_image(image, MediaPurpose.POST)


async def publish_post(
    session: AsyncSession, storage: MediaStorage, author: User, post: DemoPost, image: EncodedImage
) -> UUID:
    image_path = await store_media(session, storage, author.id, MediaPurpose.POST, image)
    body = PostCreate(image_path=image_path, caption=post.caption, style_tags=post.style_tags)
    return await create_post(session, storage, author.id, body)


async def backdate_post(session: AsyncSession, post_id: UUID, age: timedelta) -> None:
    values = {"created_at": get_current_time() - age}
    await session.execute(update(PostRecord).filter_by(id=post_id).values(values))
    await session.execute(update(PostStyleTag).filter_by(post_id=post_id).values(values))


async def seed_reactions(
    session: AsyncSession, post_id: UUID, post: DemoPost, demo_user: User, viewers: list[User]
) -> None:
    for viewer, reason in zip(viewers, post.report_reasons, strict=False):
        await report_post(session, viewer.id, post_id, reason)
    if not post.report_reasons:
        like_count = Random(post.caption).randint(MIN_LIKE_COUNT, len(viewers))
        session.add_all(Like(post_id=post_id, user_id=viewer.id) for viewer in viewers[:like_count])
    if post.is_saved:
        await add_reaction(session, Like, demo_user.id, post_id)
        await add_reaction(session, SavedPost, demo_user.id, post_id)


async def seed_feed(
    session: AsyncSession,
    storage: MediaStorage,
    demo_user: User,
    drawings_by_slug: Mapping[str, Image.Image],
) -> None:
    images = await asyncio.gather(
        *(
            run_cpu_bound(encode_post_image, post, index, drawings_by_slug)
            for index, post in enumerate(POSTS)
        )
    )
    members = [User(email=email) for email in MEMBER_EMAILS]
    session.add_all(members)
    await session.flush()
    for index, post in enumerate(POSTS):
        author = demo_user if post.is_by_demo else members[index % AUTHOR_COUNT]
        post_id = await publish_post(session, storage, author, post, images[index])
        await backdate_post(session, post_id, (index + 1) * POST_INTERVAL)
        await seed_reactions(session, post_id, post, demo_user, members[AUTHOR_COUNT:])
