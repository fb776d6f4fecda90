import re

INLINE_SYNTAX = re.compile(r"[\\`*_~\[\]<>|]")


def escape_markdown(text: str) -> str:
    """Return `text` on one line, escaped so that it renders literally inside a sentence."""
    return INLINE_SYNTAX.sub(r"\\\g<0>", " ".join(text.split()))
