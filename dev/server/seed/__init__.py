"""Fills a development database with the test logins and their demo data."""

from pathlib import Path

from dev.server.seed.accounts import seed_body_photo, seed_logins
from dev.server.seed.closet import seed_closet
from dev.server.seed.closet_sources import load_drawn_closet, load_photo_closet
from dev.server.seed.demo_data import LOGINS
from dev.server.seed.rendering import render_demo_images
from wearcast.context import AppContext
from wearcast.sync.models import ClosetRevision

__all__ = ["LOGINS", "seed_database"]


async def seed_database(context: AppContext, photo_directory: Path | None = None) -> None:
    """Add whatever is missing. A closet that has ever been written to is left as it is.

    With `photo_directory`, the closet holds its photos instead of the drawn garments.
    """
    async with context.session_factory() as session:
        demo_user = await seed_logins(session)
        if await session.get(ClosetRevision, demo_user.id) is None:
            images = await render_demo_images()
            if photo_directory is None:
                source = await load_drawn_closet(images.garments_by_slug)
            else:
                source = await load_photo_closet(photo_directory)
            await seed_body_photo(session, context.media_storage, demo_user, images.body)
            await seed_closet(session, context.media_storage, demo_user, source)
        await session.commit()
