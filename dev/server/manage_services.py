"""Check Redis and create or drop the database for the development scripts and the tests."""

import os
import sys

import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url

CONNECT_TIMEOUT_SECONDS = 10


def execute_on_database_name(statement: str) -> None:
    """Run `statement` with `{}` replaced by the name of the database in DATABASE_URL."""
    url = make_url(os.environ["DATABASE_URL"])
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    try:
        with psycopg.connect(
            maintenance_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            connection.execute(sql.SQL(statement).format(sql.Identifier(url.database or "")))
    except psycopg.errors.DuplicateDatabase:
        pass
    except psycopg.Error as error:
        sys.exit(f"PostgreSQL failed at DATABASE_URL={url}: {error}")


def create_database() -> None:
    execute_on_database_name("CREATE DATABASE {}")


def drop_database() -> None:
    execute_on_database_name("DROP DATABASE IF EXISTS {} WITH (FORCE)")


def check_redis() -> None:
    url = os.environ["REDIS_URL"]
    try:
        redis.Redis.from_url(url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Redis failed at REDIS_URL={url}: {error}")


COMMANDS = {
    "create-database": create_database,
    "drop-database": drop_database,
    "check-redis": check_redis,
}

if __name__ == "__main__":
    for command_name in sys.argv[1:]:
        COMMANDS[command_name]()
