from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from dawabahi.core.database import get_engine
from dawabahi.core.errors import ApiError, ErrorBody
from dawabahi.core.schemas import ApiModel
from dawabahi.live.publisher import get_redis_client
from dawabahi.stores.models import StoreCounters

router = APIRouter(tags=["operations"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


class Readiness(Health):
    is_redis_reachable: bool


@router.get("/health")
async def get_health() -> Health:
    return Health()


@router.get("/ready", responses={503: {"model": ErrorBody}})
def get_readiness() -> Readiness:
    """Succeed if the migrated database answers. Billing and sync do not need Redis."""
    try:
        with get_engine().connect() as connection:
            connection.execute(select(StoreCounters.store_id).limit(1))
    except SQLAlchemyError as error:
        detail = "The database at DATABASE_URL is unreachable or not migrated"
        raise ApiError(503, "database_unavailable", detail) from error
    try:
        get_redis_client().ping()
    except RedisError:
        return Readiness(is_redis_reachable=False)
    return Readiness(is_redis_reachable=True)
