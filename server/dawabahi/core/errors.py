from fastapi import Request
from fastapi.responses import JSONResponse

from dawabahi.core.schemas import ApiModel


class ErrorBody(ApiModel):
    """`code` selects the app's message for the user; `detail` is for developers."""

    code: str
    detail: str


class ApiError(Exception):
    def __init__(
        self, status_code: int, code: str, detail: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(detail)
        self.status_code = status_code
        self.code = code
        self.detail = detail
        self.headers = headers


def render_api_error(_request: Request, error: ApiError) -> JSONResponse:
    body = ErrorBody(code=error.code, detail=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)
