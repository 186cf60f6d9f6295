"""Fills a development database with the test logins and their demo data."""

from pathlib import Path

from dev.server.seed.accounts import seed_body_photo, seed_logins
from dev.server.seed.closet import seed_closet
from dev.server.seed.closet_sources import load_drawn_closet, load_photo_closet
from dev.server.seed.demo_data import LOGINS
from dev.server.seed.feed import is_feed_seeded, seed_feed
from dev.server.seed.rendering import render_demo_images
from wearcast.context import AppContext
from wearcast.sync.models import ClosetRevision

__all__ = ["LOGINS", "seed_database"]


async def seed_database(context: AppContext, photo_directory: Path | None = None) -> None:
    """Add whatever is missing. A closet that has ever been written to is left as it is.

    With `photo_directory`, the closet holds its photos instead of the drawn garments.
    """
    storage = context.media_storage
    async with context.session_factory() as session:
        demo_user = await seed_logins(session)
        has_closet = await session.get(ClosetRevision, demo_user.id) is not None
        has_feed = await is_feed_seeded(session)
        await session.commit()
        if has_closet and has_feed:
            return

        print("Creating the demo data. The first run also renders its images.", flush=True)
        images = await render_demo_images()
        if not has_closet:
            if photo_directory is None:
                source = await load_drawn_closet(images.garments_by_slug)
            else:
                source = await load_photo_closet(photo_directory)
            await seed_body_photo(session, storage, demo_user, images.body)
            await seed_closet(session, storage, demo_user, source)
        if not has_feed:
            await seed_feed(session, storage, demo_user, images.garments_by_slug)
        await session.commit()
