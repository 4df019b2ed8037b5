"""Random codes that people read and type: invite, reset and recovery codes."""

import hashlib
import hmac
import re
import secrets

from dawabahi.core.config import get_settings

# Without 0, 1, I, L and O, which are misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
GROUP_LENGTH = 4


def generate_code(group_count: int) -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(GROUP_LENGTH))
        for _ in range(group_count)
    )


def normalize_code(code: str) -> bytes:
    return re.sub(r"[^0-9A-Z]", "", code.upper()).encode()


def hash_short_code(code: str) -> str:
    """Hash with the signing secret, so that a database dump cannot be searched for the code."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, normalize_code(code), "sha256").hexdigest()


def hash_recovery_code(code: str) -> str:
    """Hash without a key: the code is too long to search for, and outlives a signing secret."""
    return hashlib.sha256(normalize_code(code)).hexdigest()
