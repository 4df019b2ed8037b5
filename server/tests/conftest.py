"""Each run migrates a database of its own. Tests share it, and each makes its own stores."""

import os
import secrets
import time
from datetime import timedelta
from pathlib import Path
from types import SimpleNamespace

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text
from sqlalchemy.orm import Session

from dawabahi.app import create_app
from dawabahi.core import clock
from dawabahi.core.config import Settings, get_settings
from dawabahi.core.database import create_database_engine, get_engine
from tests.support import create_owner, create_staff

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
BASE_DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/postgres")


@pytest.fixture(scope="session")
def database_url():
    name = f"dawabahi_test_{secrets.token_hex(6)}"
    base_url = make_url(BASE_DATABASE_URL)
    engine = create_database_engine(base_url.set(database="postgres").render_as_string(False))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
        yield base_url.set(database=name).render_as_string(hide_password=False)
        connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    engine.dispose()


@pytest.fixture(scope="session")
def settings(database_url):
    """The server's settings. Change one for a test with `monkeypatch.setattr`."""
    with pytest.MonkeyPatch.context() as patch:
        patch.setitem(Settings.model_config, "env_file", None)
        patch.delenv("SMTP_HOST", raising=False)
        patch.setenv("DATABASE_URL", database_url)
        patch.setenv("REDIS_URL", os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"))
        patch.setenv("SECRET_KEY", secrets.token_hex(32))
        patch.setenv("SIGNUPS_PER_ADDRESS", "1000000")
        patch.setenv("FAILED_ATTEMPTS_PER_ADDRESS", "1000000")
        patch.setenv("MAILS_PER_ADDRESS", "1000000")
        patch.setenv("LOG_LEVEL", "WARNING")
        command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
        yield get_settings()
        get_engine().dispose()


@pytest.fixture(scope="session")
def client(settings):
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture
def session(settings):
    with Session(get_engine()) as session:
        yield session


@pytest.fixture
def advance_clock(monkeypatch):
    """Stop the clock of `get_current_instant`, and return a function that advances it."""
    stopped_time = SimpleNamespace(nanoseconds=time.time_ns())
    monkeypatch.setattr(clock, "time", SimpleNamespace(time_ns=lambda: stopped_time.nanoseconds))

    def advance_clock(**duration):
        stopped_time.nanoseconds += int(timedelta(**duration).total_seconds()) * 10**9

    return advance_clock


@pytest.fixture
def owner(client):
    return create_owner(client)


@pytest.fixture
def staff(owner):
    return create_staff(owner)


@pytest.fixture
def other_owner(client):
    return create_owner(client, name="Other Chemist")
