import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES

from dawabahi.accounts import account_routes, auth_routes, deletion_page
from dawabahi.core.config import get_settings
from dawabahi.core.errors import ApiError, ErrorBody, render_api_error
from dawabahi.exports import routes as export_routes
from dawabahi.files import routes as file_routes
from dawabahi.live import routes as live_routes
from dawabahi.live.hub import LiveHub
from dawabahi.operations import health
from dawabahi.operations.error_handlers import render_http_error, render_validation_error
from dawabahi.operations.logs import RequestLogMiddleware, configure_logging
from dawabahi.reports import routes as report_routes
from dawabahi.stores import routes as store_routes
from dawabahi.sync import routes as sync_routes

MAX_REQUEST_BYTES = 8 * 1024 * 1024
MIN_COMPRESSED_BYTES = 2048
CORS_CACHE_SECONDS = 2 * 60 * 60

ROUTERS = [
    health.router,
    auth_routes.router,
    account_routes.router,
    deletion_page.router,
    store_routes.router,
    export_routes.router,
    file_routes.router,
    live_routes.router,
    sync_routes.router,
    report_routes.router,
]


@asynccontextmanager
async def run_live_hub(_app: FastAPI) -> AsyncIterator[dict[str, LiveHub]]:
    hub = LiveHub()
    async with asyncio.TaskGroup() as tasks:
        relay_task = tasks.create_task(hub.relay_events())
        yield {"live_hub": hub}
        relay_task.cancel()


def create_api() -> FastAPI:
    """Return the routes alone, which need no settings; the OpenAPI export uses this."""
    api = FastAPI(
        title="DawaBahi API",
        version="1.0.0",
        lifespan=run_live_hub,
        responses={"4XX": {"model": ErrorBody, "description": "The request is refused"}},
        docs=None,
    )
    api.exception_handler(ApiError)(render_api_error)
    api.exception_handler(RequestValidationError)(render_validation_error)
    api.exception_handler(HTTPException)(render_http_error)
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app() -> FastAPI:
    settings = get_settings()
    configure_logging(settings.log_level)
    app = create_api()
    # Each middleware wraps those added before it.
    app.add_middleware(
        GZipMiddleware,
        minimum_size=MIN_COMPRESSED_BYTES,
        compresslevel=1,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, export_routes.WORKBOOK_MEDIA_TYPE),
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BYTES)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        max_age=CORS_CACHE_SECONDS,
    )
    app.add_middleware(RequestLogMiddleware)
    return app
