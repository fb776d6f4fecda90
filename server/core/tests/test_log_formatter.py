import logging

import pytest
from celery import shared_task

from core.log_formatter import RedactingFormatter

logger = logging.getLogger(__name__)

PRIVATE_TEXT = "my private note"


@shared_task
def parse_private_text():
    try:
        return int(PRIVATE_TEXT)
    except ValueError as error:
        raise KeyError(PRIVATE_TEXT) from error


@pytest.fixture(autouse=True)
def _use_redacting_formatter(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


def test_exception_is_logged_with_types_and_stack_but_no_message(caplog):
    try:
        parse_private_text()
    except KeyError:
        logger.exception("Row %s failed", 7)

    assert caplog.text.startswith("Row 7 failed\nbuiltins.KeyError")
    assert "Caused by builtins.ValueError" in caplog.text
    assert "in parse_private_text" in caplog.text
    assert PRIVATE_TEXT not in caplog.text


def test_failed_celery_task_is_logged_without_the_exception_message(caplog):
    parse_private_text.apply(throw=False)

    assert "KeyError" in caplog.text
    assert PRIVATE_TEXT not in caplog.text
