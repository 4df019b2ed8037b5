from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from dawabahi.accounts.models import AuthSession, User
from dawabahi.accounts.tokens import (
    TokenClaims,
    create_revoked_session_error,
    create_token_error,
    decode_token,
)
from dawabahi.core.database import DatabaseSession

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_access_claims(credentials: BearerCredentials) -> TokenClaims:
    """Verify the token alone. A route also needs a dependency that checks for revocation."""
    if credentials is None:
        raise create_token_error("The Authorization header has no bearer token")
    return decode_token(credentials.credentials, "access")


AccessClaims = Annotated[TokenClaims, Depends(get_access_claims)]


def get_current_user(claims: AccessClaims, session: DatabaseSession) -> User:
    user = session.scalar(
        select(User).join(AuthSession).where(AuthSession.id == claims.auth_session_id)
    )
    if user is None:
        raise create_revoked_session_error()
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
