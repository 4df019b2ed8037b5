from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dawabahi.core.config import get_settings
from dawabahi.core.errors import ApiError, render_api_error

health_router = APIRouter()


@health_router.get("/health")
def get_health() -> dict[str, str]:
    return {"status": "ok"}


ROUTERS = [
    health_router,
]


def create_api() -> FastAPI:
    """Return the routes alone, which need no settings; the OpenAPI export uses this."""
    api = FastAPI(title="DawaBahi API", version="1.0.0")
    api.exception_handler(ApiError)(render_api_error)
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app() -> FastAPI:
    app = create_api()
    app.add_middleware(
        CORSMiddleware,
        allow_origins=get_settings().cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
