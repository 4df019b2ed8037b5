from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dawabahi.metadata import metadata


def test_the_migrations_create_the_schema_of_the_models(session):
    context = MigrationContext.configure(session.connection())
    assert compare_metadata(context, metadata) == []
