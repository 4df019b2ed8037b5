from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from dawabahi.accounts.models import AuthSession
from dawabahi.accounts.tokens import TokenClaims, create_revoked_session_error
from dawabahi.core.clock import get_current_instant

# Copies of one refresh request that arrive within this interval get the same generation.
DUPLICATE_REFRESH_MILLISECONDS = 60_000


def start_auth_session(session: Session, user_id: UUID) -> AuthSession:
    auth_session = AuthSession(user_id=user_id, refreshed_at=get_current_instant())
    session.add(auth_session)
    session.flush()
    return auth_session


def rotate_auth_session(session: Session, claims: TokenClaims) -> AuthSession:
    """Exchange the refresh token of `claims` for the next generation.

    An exchanged token stays valid until its successor is used, so a lost response can be retried.
    Any other old token proves that two parties hold the session, and revokes it.
    """
    auth_session = session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None:
        raise create_revoked_session_error()

    now = get_current_instant()
    is_retry = claims.generation == auth_session.exchanged_generation
    if is_retry and now - auth_session.refreshed_at < DUPLICATE_REFRESH_MILLISECONDS:
        return auth_session
    if not is_retry and claims.generation < auth_session.generation:
        session.delete(auth_session)
        session.commit()
        raise create_revoked_session_error()

    # After a restore from backup, the token's generation is ahead of the row's.
    auth_session.generation = max(auth_session.generation, claims.generation) + 1
    auth_session.exchanged_generation = claims.generation
    auth_session.refreshed_at = now
    return auth_session


def revoke_auth_session(session: Session, auth_session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


def revoke_user_sessions(session: Session, user_id: UUID, except_id: UUID | None = None) -> None:
    session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != except_id)
    )
