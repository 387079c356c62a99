"""The stored form of users' text, which is the same as the app's."""

import re
from unicodedata import normalize

from salpat.core import limits

# PostgreSQL stores neither NUL nor lone surrogates.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")

# The set that JavaScript's trim() removes, so that text the app accepts is accepted unchanged.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)

# NFC takes quadratic time in a run of combining marks. Longer text exceeds every field's limit.
MAX_NORMALIZED_LENGTH = 2 * limits.LONG_TEXT_LENGTH


def normalize_text(text: str) -> str:
    """Return `text` trimmed, and in NFC unless it is longer than MAX_NORMALIZED_LENGTH."""
    text = text.strip(WHITESPACE)
    return normalize("NFC", text) if len(text) <= MAX_NORMALIZED_LENGTH else text
