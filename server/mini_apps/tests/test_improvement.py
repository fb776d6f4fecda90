import pytest

from mini_apps import tasks
from mini_apps.generation.document import BASE_CSS, add_base_stylesheet
from mini_apps.limits import MAX_VERSION_COUNT
from mini_apps.models import Build, MiniApp
from mini_apps.services import build_execution
from mini_apps.tests.documents import make_document, make_edit
from mini_apps.tests.factories import AppDataFactory, AppVersionFactory

HEADING_EDIT = make_edit("<h1>Habits</h1>", "<h1>Routines</h1>")


@pytest.fixture
def improve_app(run_build, app):
    def improve():
        build = run_build(appId=app.id, instruction="Call them routines")
        app.refresh_from_db()
        return build

    return improve


def get_first_prompt(fake_llm):
    return fake_llm.requests[0]["messages"][-1]["content"]


def test_edit_becomes_the_current_version(improve_app, app, fake_llm):
    fake_llm.queue_text(HEADING_EDIT)

    improve_app()

    assert app.current_version.number == 2
    assert app.current_version.html == add_base_stylesheet(make_document("<h1>Routines</h1>"))


def test_prompt_holds_the_source_without_the_base_stylesheet(improve_app, fake_llm):
    fake_llm.queue_text(HEADING_EDIT)

    improve_app()

    assert make_document() in get_first_prompt(fake_llm)
    assert BASE_CSS not in get_first_prompt(fake_llm)


def test_prompt_holds_data_shapes_but_no_values(improve_app, app, fake_llm):
    AppDataFactory(app=app, key="habits", value='["Physiotherapy"]')
    fake_llm.queue_text(HEADING_EDIT)

    improve_app()

    assert '"habits": Array<string>' in get_first_prompt(fake_llm)
    assert "Physiotherapy" not in str(fake_llm.requests)


def test_improvement_keeps_the_data(improve_app, app, fake_llm):
    entry = AppDataFactory(app=app)
    fake_llm.queue_text(HEADING_EDIT)

    improve_app()

    assert app.entries.get().value == entry.value


@pytest.mark.parametrize(
    ("edit", "finish_reason"),
    [
        (make_edit("absent", "x"), "stop"),
        (make_edit("h1", "h2"), "stop"),
        (make_edit("<html>", ""), "stop"),
        (HEADING_EDIT, "length"),
    ],
    ids=["no match", "two matches", "root removed", "truncated"],
)
def test_unusable_edit_falls_back_to_a_rewrite(improve_app, app, fake_llm, edit, finish_reason):
    fake_llm.queue_text(edit, finish_reason=finish_reason)
    fake_llm.queue_text(make_document("<p>Rewritten</p>"))

    improve_app()

    assert "<p>Rewritten</p>" in app.current_version.html


def test_failed_improvement_changes_nothing(improve_app, app, api_client, fake_llm):
    expected_app = api_client.get(f"/apps/{app.id}").json()
    fake_llm.queue_text(HEADING_EDIT + make_edit("absent", "x"))
    fake_llm.queue_text("I could not rewrite it.")

    assert improve_app()["status"] == "failed"
    assert api_client.get(f"/apps/{app.id}").json() == expected_app


def test_task_delivered_twice_runs_once(post_build, app, fake_llm):
    fake_llm.queue_text(HEADING_EDIT)
    build_id = post_build(appId=app.id, instruction="Call them routines").json()["id"]

    tasks.run_build(build_id)
    tasks.run_build(build_id)

    assert app.versions.count() == 2
    assert Build.objects.get().status == "done"


def test_improvement_fails_when_the_version_changes_meanwhile(improve_app, app, monkeypatch):
    other_version = AppVersionFactory(app=app)

    async def change_version(**kwargs):
        await MiniApp.objects.aupdate(current_version=other_version)
        return make_document()

    monkeypatch.setattr(build_execution, "improve_app", change_version)

    assert improve_app()["errorCode"] == "build_version_changed"
    assert app.current_version == other_version


def test_improvement_cancelled_as_it_finishes_adds_no_version(improve_app, app, monkeypatch):
    async def cancel_and_finish(**kwargs):
        await Build.objects.aupdate(status="cancelled")
        return make_document()

    monkeypatch.setattr(build_execution, "improve_app", cancel_and_finish)

    improve_app()

    assert app.versions.count() == 1


def test_oldest_version_is_removed_at_the_limit(improve_app, app, fake_llm):
    AppVersionFactory.create_batch(MAX_VERSION_COUNT - 1, app=app)
    fake_llm.queue_text(HEADING_EDIT)

    improve_app()

    assert sorted(app.versions.values_list("number", flat=True)) == list(range(2, 22))
