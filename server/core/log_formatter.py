import copy
import logging
import traceback

MAX_CHAINED_ERROR_COUNT = 10


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack without its message, which can quote user content."""

    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        if error is None:
            return super().format(record)

        redacted_record = copy.copy(record)
        # Celery puts the exception's repr in the first line, and asyncio in the following ones.
        first_line, _, _ = record.getMessage().partition("\n")
        redacted_record.msg, _, _ = first_line.partition(f"{type(error).__name__}(")
        redacted_record.args = None
        redacted_record.exc_text = _format_error_chain(error)
        return super().format(redacted_record)


def _format_error_chain(error: BaseException | None) -> str:
    sections: list[str] = []
    while error is not None and len(sections) < MAX_CHAINED_ERROR_COUNT:
        stack = "".join(traceback.format_tb(error.__traceback__))
        sections.append(f"{type(error).__module__}.{type(error).__qualname__}\n{stack}")
        error = error.__cause__ or error.__context__
    return "Caused by ".join(sections).rstrip()
