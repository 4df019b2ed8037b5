"""The two ways back into an account: an e-mailed reset code and a recovery code."""

from sqlalchemy.orm import Session

from dawabahi.accounts.codes import generate_code, hash_recovery_code, hash_short_code
from dawabahi.accounts.models import User
from dawabahi.accounts.passwords import hash_password
from dawabahi.core.clock import get_current_instant
from dawabahi.mail.messages import queue_reset_mail

RESET_CODE_MINUTES = 30


def replace_recovery_code(user: User) -> str:
    code = generate_code(group_count=4)
    user.recovery_code_hash = hash_recovery_code(code)
    return code


def send_reset_code(session: Session, user: User, email: str) -> None:
    code = generate_code(group_count=2)
    expires_at = get_current_instant() + RESET_CODE_MINUTES * 60_000
    user.reset_code_hash = hash_short_code(code)
    user.reset_code_expires_at = expires_at
    queue_reset_mail(session, email, code, RESET_CODE_MINUTES, expires_at)


def is_valid_code(user: User, code: str) -> bool:
    if user.recovery_code_hash == hash_recovery_code(code):
        return True
    is_unexpired = (user.reset_code_expires_at or 0) > get_current_instant()
    return is_unexpired and user.reset_code_hash == hash_short_code(code)


def replace_password(user: User, new_password: str) -> None:
    user.password_hash = hash_password(new_password)
    user.reset_code_hash = None
    user.reset_code_expires_at = None
