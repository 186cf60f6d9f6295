from alembic import context
from sqlalchemy import NullPool, create_engine

import wearcast.app  # noqa: F401  The routers import every model, which fills Base.metadata.
from wearcast.database import Base
from wearcast.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
