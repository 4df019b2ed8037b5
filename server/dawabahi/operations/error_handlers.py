"""Gives the framework's own errors the body of an `ApiError`."""

from http import HTTPStatus

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from dawabahi.core.errors import ApiError, render_api_error

MAX_DETAIL_LENGTH = 1000


def render_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    """Name each invalid field, but not its value, which may be a password."""
    detail = "; ".join(
        f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}" for problem in error.errors()
    )
    return render_api_error(request, ApiError(422, "invalid_request", detail[:MAX_DETAIL_LENGTH]))


def render_http_error(request: Request, error: HTTPException) -> JSONResponse:
    code = HTTPStatus(error.status_code).name.lower()
    headers = dict(error.headers or {})
    return render_api_error(request, ApiError(error.status_code, code, error.detail, headers))
