from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

from django.db import connection, transaction
from django.utils import timezone

from conversations.models import STALE_REPLY_TIMEOUT, Message
from conversations.services.replies import save_reply_progress
from conversations.tests.factories import MessageFactory

LOCK_TIMEOUT_SECONDS = 20


def read_contents():
    return dict(Message.objects.values_list("id", "content"))


def test_each_reply_of_a_batch_gets_its_own_content():
    first, second = MessageFactory.create_batch(2, status="streaming")
    contents_by_id = {first.id: "Miso", second.id: "Fig"}

    save_reply_progress(contents_by_id=contents_by_id)

    assert read_contents() == contents_by_id


def test_saved_reply_is_not_stale():
    reply = MessageFactory(status="streaming", updated_at=timezone.now() - STALE_REPLY_TIMEOUT)

    save_reply_progress(contents_by_id={reply.id: "Miso"})

    assert Message.objects.get().effective_status == "streaming"


def test_stopped_reply_keeps_its_content():
    reply = MessageFactory(status="stopped", content="Mi")

    save_reply_progress(contents_by_id={reply.id: "Miso"})

    assert read_contents() == {reply.id: "Mi"}


def test_only_streaming_ids_are_returned():
    streaming, stopped = MessageFactory(status="streaming"), MessageFactory(status="stopped")

    streaming_ids = save_reply_progress(contents_by_id={streaming.id: "Miso", stopped.id: "Fig"})

    assert streaming_ids == {streaming.id}


def test_locked_reply_counts_as_streaming_without_blocking_the_batch(transactional_db):
    reply = MessageFactory(status="streaming")

    def save_on_new_connection():
        with closing(connection):
            return save_reply_progress(contents_by_id={reply.id: "Miso"})

    with ThreadPoolExecutor() as executor, transaction.atomic():
        Message.objects.select_for_update().get(id=reply.id)
        streaming_ids = executor.submit(save_on_new_connection).result(LOCK_TIMEOUT_SECONDS)

    assert streaming_ids == {reply.id}
