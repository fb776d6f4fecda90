def sanitize_text(text: str) -> str:
    """Drop NUL characters and replace lone surrogates, which UTF-8 cannot encode."""
    return text.replace("\0", "").encode("utf-16", "surrogatepass").decode("utf-16", "replace")
