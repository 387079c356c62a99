"""The static page that hands Google's answer, which is in the URL fragment, back to the app."""

import base64
import hashlib
from pathlib import Path

CALLBACK_HTML = Path(__file__).with_name("callback.html").read_text(encoding="utf-8")


def get_hash_source(tag_name: str) -> str:
    """Return the CSP source that allows the page's one inline `tag_name` element."""
    content = CALLBACK_HTML.partition(f"<{tag_name}>")[2].partition(f"</{tag_name}>")[0]
    return f"'sha256-{base64.b64encode(hashlib.sha256(content.encode()).digest()).decode()}'"


CALLBACK_HEADERS = {
    "Content-Security-Policy": (
        f"default-src 'none'; script-src {get_hash_source('script')}; "
        f"style-src {get_hash_source('style')}; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
