from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dawabahi.accounts.logins import is_email
from dawabahi.accounts.models import User
from dawabahi.accounts.passwords import hash_password
from dawabahi.accounts.schemas import Account, UserProfile
from dawabahi.core.errors import ApiError
from dawabahi.stores.members import close_store, list_user_stores, remove_member


def create_user(session: Session, name: str, login: str, password: str) -> User:
    login_column = {"email" if is_email(login) else "phone": login}
    user = session.scalar(
        insert(User)
        .values(name=name, password_hash=hash_password(password), **login_column)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ApiError(409, "login_taken", "An account with this login exists")
    return user


def describe_account(session: Session, user: User) -> Account:
    profile = UserProfile(id=user.id, name=user.name, phone=user.phone, email=user.email)
    return Account(user=profile, stores=list_user_stores(session, user.id))


def delete_user(session: Session, user: User) -> None:
    """Delete the login and its sessions. Stores keep their records and each author's name."""
    # Locking the stores in id order prevents a deadlock between two deletions.
    for store in sorted(list_user_stores(session, user.id), key=lambda store: store.id):
        if store.role == "owner":
            close_store(session, store.id)
        else:
            remove_member(session, store.id, user.id)
    session.delete(user)
