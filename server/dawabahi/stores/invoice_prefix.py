import re
import unicodedata
from collections.abc import Container
from itertools import count

MAX_PREFIX_LENGTH = 4
FALLBACK_PREFIX = "DB"

LETTER_NAME_PATTERN = re.compile(r" LETTER ([A-Z])")


def get_latin_initial(word: str) -> str:
    """Return the word's first digit or letter in ASCII, or an empty string if it has none.

    A letter's Unicode name spells its sound: U+0936 is DEVANAGARI LETTER SHA, which gives S.
    """
    for character in word:
        if character.isdecimal():
            return str(unicodedata.decimal(character))
        if match := LETTER_NAME_PATTERN.search(unicodedata.name(character, "")):
            return match[1]
    return ""


def choose_invoice_prefix(store_name: str, taken_prefixes: Container[str]) -> str:
    """Return the name's initials, ending in a number if they are among `taken_prefixes`."""
    initials = "".join(map(get_latin_initial, store_name.split())).lstrip("0") or FALLBACK_PREFIX
    prefix = initials[:MAX_PREFIX_LENGTH]
    suffixes = map(str, count(2))
    while prefix in taken_prefixes:
        suffix = next(suffixes)
        prefix = initials[: MAX_PREFIX_LENGTH - len(suffix)] + suffix
    return prefix
