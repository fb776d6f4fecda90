from uuid import uuid4

import pytest

from assistant.progress_saver import ProgressSaver

FIRST_ID, SECOND_ID = uuid4(), uuid4()


@pytest.fixture
def saved_batches(monkeypatch):
    batches = []

    def record_batch(contents_by_id):
        batches.append(contents_by_id)

    monkeypatch.setattr("assistant.progress_saver.SAVE_INTERVAL_SECONDS", 0)
    monkeypatch.setattr("assistant.progress_saver.save_reply_progress", record_batch)
    return batches


async def test_concurrent_replies_share_one_batch(saved_batches):
    saver = ProgressSaver()

    saver.schedule_save(FIRST_ID, lambda: "Miso")
    await saver.schedule_save(SECOND_ID, lambda: "Fig")

    assert saved_batches == [{FIRST_ID: "Miso", SECOND_ID: "Fig"}]


async def test_next_batch_starts_empty(saved_batches):
    saver = ProgressSaver()

    await saver.schedule_save(FIRST_ID, lambda: "Miso")
    await saver.schedule_save(SECOND_ID, lambda: "Fig")

    assert saved_batches == [{FIRST_ID: "Miso"}, {SECOND_ID: "Fig"}]
