from typing import Literal

MAX_DETAIL_LENGTH = 500


class ChangeError(Exception):
    """The change is refused with `http_status`, or waits if that is None."""

    def __init__(self, http_status: Literal[403, 422] | None, code: str, detail: str) -> None:
        super().__init__(detail)
        self.http_status = http_status
        self.code = code
        self.detail = detail[:MAX_DETAIL_LENGTH]
