OPENING_TAG = "<think>"
CLOSING_TAG = "</think>"


class ReasoningFilter:
    """Removes leading whitespace and `<think>` blocks, whose tags can span chunks."""

    def __init__(self) -> None:
        self._pending_text = ""
        self._is_in_block = False
        self._has_answer_started = False

    def filter_text(self, text: str) -> str:
        """Return the part of the text so far that is newly known to belong to the answer."""
        if self._has_answer_started:
            return text

        self._pending_text += text
        self._skip_blocks()
        if self._is_in_block or OPENING_TAG.startswith(self._pending_text):
            return ""

        self._has_answer_started = True
        return self.flush_text()

    def flush_text(self) -> str:
        """Return the text that was held back because it could have become an opening tag."""
        text, self._pending_text = self._pending_text, ""
        return "" if self._is_in_block else text

    def _skip_blocks(self) -> None:
        while self._is_in_block or self._pending_text.lstrip().startswith(OPENING_TAG):
            _, closing_tag, remainder = self._pending_text.partition(CLOSING_TAG)
            self._is_in_block = not closing_tag
            if self._is_in_block:
                self._pending_text = self._pending_text[-len(CLOSING_TAG) :]
                return
            self._pending_text = remainder

        self._pending_text = self._pending_text.lstrip()
