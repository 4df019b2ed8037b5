"""The routes that need no access token."""

from contextlib import suppress

from fastapi import APIRouter, BackgroundTasks
from sqlalchemy.orm import Session

from dawabahi.accounts.auth_sessions import (
    revoke_auth_session,
    revoke_user_sessions,
    rotate_auth_session,
    start_auth_session,
)
from dawabahi.accounts.logins import find_user, normalize_email, normalize_login
from dawabahi.accounts.models import User
from dawabahi.accounts.passwords import verify_password
from dawabahi.accounts.rate_limits import ClientAddress, count_attempt, limit_failures
from dawabahi.accounts.recovery import (
    is_valid_code,
    replace_password,
    replace_recovery_code,
    send_reset_code,
)
from dawabahi.accounts.schemas import (
    NewCredentialsResponse,
    RefreshRequest,
    ResetCodeRequest,
    ResetPasswordRequest,
    SignInRequest,
    SignInResponse,
    SignUpRequest,
    TokenPair,
)
from dawabahi.accounts.tokens import decode_token, issue_tokens
from dawabahi.accounts.users import create_user, describe_account
from dawabahi.core.config import get_settings
from dawabahi.core.database import DatabaseSession
from dawabahi.core.errors import ApiError
from dawabahi.live.publisher import publish_access_change, publish_store_change
from dawabahi.stores.invites import accept_invite

router = APIRouter(prefix="/auth", tags=["auth"])


def sign_in_user(session: Session, user: User) -> SignInResponse:
    tokens = issue_tokens(start_auth_session(session, user.id))
    return SignInResponse(**dict(tokens), **dict(describe_account(session, user)))


def sign_in_with_new_credentials(session: Session, user: User) -> NewCredentialsResponse:
    user.recovery_code_hash = None
    recovery_code = replace_recovery_code(user) if user.email is None else None
    return NewCredentialsResponse(**dict(sign_in_user(session, user)), recovery_code=recovery_code)


@router.post("/signup")
def sign_up(
    body: SignUpRequest, session: DatabaseSession, address: ClientAddress, tasks: BackgroundTasks
) -> NewCredentialsResponse:
    login = normalize_login(body.login)
    count_attempt(session, f"signup:{address}", get_settings().signups_per_address)
    if body.invite_code:
        with limit_failures(session, "invite", login, address):
            user = create_user(session, body.name, login, body.password)
            store = accept_invite(session, body.invite_code, user)
        tasks.add_task(publish_store_change, store.id)
    else:
        user = create_user(session, body.name, login, body.password)
    return sign_in_with_new_credentials(session, user)


@router.post("/login")
def sign_in(
    body: SignInRequest, session: DatabaseSession, address: ClientAddress
) -> SignInResponse:
    user = verify_password(session, normalize_login(body.login), body.password, address)
    if user is None:
        raise ApiError(401, "wrong_credentials", "login and password match no account")
    return sign_in_user(session, user)


@router.post("/refresh")
def refresh_tokens(body: RefreshRequest, session: DatabaseSession) -> TokenPair:
    return issue_tokens(rotate_auth_session(session, decode_token(body.refresh_token, "refresh")))


@router.post("/logout", status_code=204)
def sign_out(body: RefreshRequest, session: DatabaseSession, tasks: BackgroundTasks) -> None:
    """Revoke the token's session. An invalid or expired token has none, which is a success."""
    with suppress(ApiError):
        claims = decode_token(body.refresh_token, "refresh")
        revoke_auth_session(session, claims.auth_session_id)
        tasks.add_task(publish_access_change, claims.user_id)


@router.post("/reset-code", status_code=204)
def request_reset_code(
    body: ResetCodeRequest, session: DatabaseSession, address: ClientAddress
) -> None:
    """Mail a reset code. The response is the same whether or not the account exists."""
    email = normalize_email(body.email)
    count_attempt(session, f"mail:{address}", get_settings().mails_per_address)
    count_attempt(session, f"reset-mail:{email}", get_settings().reset_mails_per_account)
    if user := find_user(session, email):
        send_reset_code(session, user, email)


@router.post("/reset-password")
def reset_password(
    body: ResetPasswordRequest,
    session: DatabaseSession,
    address: ClientAddress,
    tasks: BackgroundTasks,
) -> NewCredentialsResponse:
    """Set a new password, revoke every session and start a new one."""
    login = normalize_login(body.login)
    with limit_failures(session, "reset", login, address):
        user = find_user(session, login)
        if user is None or not is_valid_code(user, body.code):
            raise ApiError(422, "invalid_code", "code is wrong, used or expired")
        replace_password(user, body.new_password)
    revoke_user_sessions(session, user.id)
    tasks.add_task(publish_access_change, user.id)
    return sign_in_with_new_credentials(session, user)
