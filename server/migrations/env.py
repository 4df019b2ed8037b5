from alembic import context

from dawabahi.core.config import DatabaseSettings
from dawabahi.core.database import create_database_engine
from dawabahi.metadata import metadata

with create_database_engine(DatabaseSettings().database_url).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
