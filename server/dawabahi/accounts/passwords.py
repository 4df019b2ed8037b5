from passlib.context import CryptContext
from sqlalchemy.orm import Session

from dawabahi.accounts.logins import find_user
from dawabahi.accounts.models import User
from dawabahi.accounts.rate_limits import limit_failures
from dawabahi.core.errors import ApiError

# Argon2id with 19 MiB and two passes takes about 30 ms.
password_context = CryptContext(
    ["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return str(password_context.hash(password))


def verify_password(session: Session, login: str, password: str, address: str) -> User | None:
    """Return the user of a normalized `login`, or None if `password` is not theirs."""
    try:
        with limit_failures(session, "password", login, address):
            user = find_user(session, login)
            # With no hash, passlib verifies a dummy, so an unknown login takes as long.
            if not password_context.verify(password, user.password_hash if user else None):
                raise PermissionError
    except PermissionError:
        return None
    return user


def confirm_password(session: Session, user: User, password: str, address: str) -> None:
    """Raise 403, not 401, on a wrong `password`: the caller's token is still valid."""
    if verify_password(session, user.email or user.phone or "", password, address) is None:
        raise ApiError(403, "wrong_password", "password is not the account's password")
