from fastapi import APIRouter, BackgroundTasks

from dawabahi.accounts.auth_sessions import revoke_user_sessions
from dawabahi.accounts.dependencies import AccessClaims, CurrentUser
from dawabahi.accounts.passwords import confirm_password
from dawabahi.accounts.rate_limits import ClientAddress
from dawabahi.accounts.recovery import replace_password, replace_recovery_code
from dawabahi.accounts.schemas import (
    Account,
    ChangePasswordRequest,
    PasswordConfirmation,
    RecoveryCodeResponse,
)
from dawabahi.accounts.users import delete_user, describe_account
from dawabahi.core.database import DatabaseSession
from dawabahi.live.publisher import publish_access_change

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user: CurrentUser, session: DatabaseSession) -> Account:
    return describe_account(session, user)


@router.post("/password", status_code=204)
def change_password(
    body: ChangePasswordRequest,
    user: CurrentUser,
    claims: AccessClaims,
    session: DatabaseSession,
    address: ClientAddress,
    tasks: BackgroundTasks,
) -> None:
    """Set a new password and revoke every session but the caller's."""
    confirm_password(session, user, body.password, address)
    replace_password(user, body.new_password)
    revoke_user_sessions(session, user.id, except_id=claims.auth_session_id)
    tasks.add_task(publish_access_change, user.id)


@router.post("/recovery-code")
def create_recovery_code(
    body: PasswordConfirmation, user: CurrentUser, session: DatabaseSession, address: ClientAddress
) -> RecoveryCodeResponse:
    confirm_password(session, user, body.password, address)
    return RecoveryCodeResponse(recovery_code=replace_recovery_code(user))


@router.post("/deletion", status_code=204)
def delete_account(
    body: PasswordConfirmation,
    user: CurrentUser,
    session: DatabaseSession,
    address: ClientAddress,
    tasks: BackgroundTasks,
) -> None:
    confirm_password(session, user, body.password, address)
    delete_user(session, user)
    tasks.add_task(publish_access_change, user.id)
