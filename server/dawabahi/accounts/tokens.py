"""Access and refresh tokens are JWTs that name an auth session."""

import math
import time
from dataclasses import dataclass
from functools import cache
from typing import Literal
from uuid import UUID

import jwt

from dawabahi.accounts.models import AuthSession
from dawabahi.accounts.schemas import TokenPair
from dawabahi.core.config import get_settings
from dawabahi.core.errors import ApiError

ALGORITHM = "HS256"
SECONDS_PER_DAY = 24 * 60 * 60

TokenKind = Literal["access", "refresh"]


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID
    generation: int
    expires_at_seconds: int


def create_token_error(detail: str) -> ApiError:
    return ApiError(401, "invalid_token", detail, {"WWW-Authenticate": "Bearer"})


def create_revoked_session_error() -> ApiError:
    return create_token_error("The token's auth session is revoked")


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value(), ALGORITHM)


def encode_token(auth_session: AuthSession, kind: TokenKind, lifetime_seconds: int) -> str:
    payload = {
        "aud": kind,
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "gen": auth_session.generation,
        "exp": math.ceil(time.time()) + lifetime_seconds,
    }
    return jwt.encode(payload, get_signing_key(), ALGORITHM)


def decode_token(token: str, kind: TokenKind) -> TokenClaims:
    try:
        payload = jwt.decode(token, get_signing_key(), [ALGORITHM], audience=kind)
    except jwt.InvalidTokenError as error:
        raise create_token_error(f"The {kind} token is invalid or expired") from error
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload["gen"], payload["exp"])


def issue_tokens(auth_session: AuthSession) -> TokenPair:
    settings = get_settings()
    refresh_token_seconds = settings.refresh_token_days * SECONDS_PER_DAY
    return TokenPair(
        access_token=encode_token(auth_session, "access", settings.access_token_seconds),
        refresh_token=encode_token(auth_session, "refresh", refresh_token_seconds),
    )
