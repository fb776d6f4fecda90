import asyncio
import threading

import pytest
from asgiref.sync import sync_to_async

from llm.safety import SAFETY_PROMPT
from mini_apps import tasks
from mini_apps.generation.document import BASE_CSS
from mini_apps.limits import MAX_HTML_BYTE_COUNT
from mini_apps.models import Build
from mini_apps.services import build_execution
from mini_apps.services.builds import cancel_build
from mini_apps.tests.documents import make_document
from mini_apps.tests.factories import BuildFactory

BROKEN_DOCUMENT = make_document("<script>function save( {</script>")


def test_build_inlines_the_base_stylesheet(run_build, fake_llm):
    fake_llm.queue_text("```html\n", make_document(), "\n```")

    build = run_build()

    assert build["status"] == "done"
    assert BASE_CSS in build["html"]


@pytest.mark.parametrize(
    ("name", "title", "expected_name"),
    [("Mornings", "Habits", "Mornings"), ("", "Habits", "Habits"), ("", "", "x" * 40)],
)
def test_name_falls_back_to_the_title_then_the_description(
    run_build, fake_llm, name, title, expected_name
):
    fake_llm.queue_text(make_document(title=title))

    assert run_build(name=name, description="x" * 100)["name"] == expected_name


@pytest.mark.parametrize(
    "answer",
    [
        "<div>Habits</div>",
        make_document("x" * MAX_HTML_BYTE_COUNT),
        make_document("é" * (MAX_HTML_BYTE_COUNT // 2)),
    ],
    ids=["no root", "too many characters", "too many bytes"],
)
def test_rejected_output_gets_no_repair_attempt(run_build, fake_llm, answer):
    fake_llm.queue_text(*[answer[index : index + 9999] for index in range(0, len(answer), 9999)])

    assert run_build()["errorCode"] == "build_invalid_output"
    assert len(fake_llm.requests) == 1


def test_defect_is_sent_back_for_repair(run_build, fake_llm):
    fake_llm.queue_text(BROKEN_DOCUMENT)
    fake_llm.queue_text(make_document("<p>Repaired</p>"))

    build = run_build()

    assert "SyntaxError" in fake_llm.requests[1]["messages"][-1]["content"]
    assert "<p>Repaired</p>" in build["html"]


def test_build_fails_after_one_unsuccessful_repair(run_build, fake_llm):
    fake_llm.queue_text(BROKEN_DOCUMENT)
    fake_llm.queue_text(BROKEN_DOCUMENT)

    assert run_build()["errorCode"] == "build_invalid_output"
    assert len(fake_llm.requests) == 2


def test_build_passes_the_safety_prompt(run_build, fake_llm):
    run_build()

    assert fake_llm.requests[0]["messages"][0]["content"].startswith(SAFETY_PROMPT)


def test_refusal_keeps_the_reason(run_build, fake_llm):
    fake_llm.queue_text("REFUSED: Betting is not for all ages.")

    build = run_build()

    assert build["errorCode"] == "build_refused"
    assert build["refusal"] == "Betting is not for all ages."


def test_content_filter_counts_as_a_refusal(run_build, fake_llm):
    fake_llm.queue_text(make_document(), finish_reason="content_filter")

    assert run_build()["errorCode"] == "build_refused"


def test_llm_error_fails_the_build(run_build, fake_llm):
    fake_llm.queue_error(401)

    assert run_build()["errorCode"] == "build_unavailable"


def test_stalled_llm_fails_the_build(run_build, fake_llm, monkeypatch):
    monkeypatch.setattr(build_execution, "GENERATION_TIMEOUT_SECONDS", 0.1)
    fake_llm.queue_text("<html>", threading.Event())

    assert run_build()["errorCode"] == "build_unavailable"


def test_cancelled_build_is_not_generated(fake_llm):
    tasks.run_build(str(BuildFactory(status="cancelled").id))

    assert fake_llm.requests == []


def test_cancel_ends_a_running_generation(monkeypatch):
    build = BuildFactory(status="queued")

    async def cancel_and_stall(**kwargs):
        await sync_to_async(cancel_build)(build=build)
        await asyncio.Event().wait()

    monkeypatch.setattr(build_execution, "generate_app", cancel_and_stall)

    tasks.run_build(str(build.id))

    assert Build.objects.get().status == "cancelled"


def test_heartbeat_saves_the_progress(run_build, monkeypatch):
    async def wait_for_saved_stage(*, description, progress):
        progress.status = "validating"
        progress.line_count = 42
        while not await Build.objects.filter(status="validating").aexists():
            pass
        return make_document()

    monkeypatch.setattr(build_execution, "generate_app", wait_for_saved_stage)

    assert run_build()["lineCount"] == 42
