"""A login is an Indian mobile number, stored as 10 digits, or a lower-case e-mail address."""

import re
import unicodedata

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import select
from sqlalchemy.orm import Session

from dawabahi.accounts.models import User
from dawabahi.core.errors import ApiError

PHONE_SEPARATOR_PATTERN = re.compile(r"[\s().\-\u2010-\u2015]")
PHONE_PATTERN = re.compile(r"(?:(?:\+|0{0,2})91)?0?([6-9][0-9]{9})")


def is_email(login: str) -> bool:
    return "@" in login


def normalize_email(text: str) -> str:
    try:
        return validate_email(text.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise ApiError(422, "invalid_email", f"The e-mail address is invalid: {error}") from error


def normalize_phone(text: str) -> str:
    ascii_text = "".join(str(unicodedata.decimal(character, character)) for character in text)
    match = PHONE_PATTERN.fullmatch(PHONE_SEPARATOR_PATTERN.sub("", ascii_text))
    if match is None:
        raise ApiError(422, "invalid_login", "login is not a mobile number or an e-mail address")
    return match[1]


def normalize_login(text: str) -> str:
    # Contact apps wrap a copied number in invisible direction marks, of category Cf.
    visible_text = "".join(
        character for character in text if unicodedata.category(character) != "Cf"
    )
    return normalize_email(visible_text) if is_email(text) else normalize_phone(visible_text)


def find_user(session: Session, login: str) -> User | None:
    """Return the user of a normalized `login`, locked so that credential checks run in turn."""
    column = User.email if is_email(login) else User.phone
    return session.scalar(select(User).where(column == login).with_for_update(key_share=True))
