import asyncio
from collections.abc import AsyncIterator, Iterator
from functools import cache
from typing import Annotated

from fastapi import Depends
from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session

from dawabahi.core.config import get_settings

POOL_SIZE = 20

_connection_slots = asyncio.Semaphore(POOL_SIZE)


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
    )


@cache
def get_engine() -> Engine:
    return create_database_engine(get_settings().database_url)


async def reserve_connection() -> AsyncIterator[None]:
    """Wait for a pooled connection without holding a thread.

    A request keeps its connection between thread pool calls. If every thread waited for a
    connection, the requests that hold one could never continue.
    """
    async with _connection_slots:
        yield


def open_session(
    _slot: Annotated[None, Depends(reserve_connection, scope="function")],
) -> Iterator[Session]:
    """Yield the request's session. It commits on success and rolls back on an exception."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()


# With scope="function" the commit precedes the response, so a 200 always means a durable write.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
