from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from core.tests.concurrency import run_blocked_by
from mini_apps import tasks
from mini_apps.limits import MAX_APP_COUNT
from mini_apps.models import Build
from mini_apps.tests.documents import make_document
from mini_apps.tests.factories import BuildFactory, MiniAppFactory


@pytest.fixture
def stopped_broker(transactional_db, monkeypatch):
    def refuse_connection(*args):
        raise OperationalError("Connection refused")

    monkeypatch.setattr(tasks.run_build, "delay", refuse_connection)


def test_create_build_sends_its_task(transactional_db, post_build, fake_llm):
    fake_llm.queue_text(make_document())

    response = post_build()

    assert response.status_code == 201
    assert Build.objects.get().status == "done"


@pytest.mark.parametrize(
    "body", [{"description": "x" * 9}, {"description": "x" * 2001}, {"name": "x" * 41}]
)
def test_create_build_rejects_an_invalid_length(post_build, body):
    response = post_build(**body)

    assert response.status_code == 400
    assert response.json()["fieldErrors"].keys() == body.keys()


def test_builds_count_toward_the_quota(post_build, settings):
    settings.ASSISTANT_REQUESTS_PER_HOUR = 1
    post_build()

    assert post_build().status_code == 429


def test_repeated_id_returns_the_same_build_without_using_quota(post_build, settings):
    settings.ASSISTANT_REQUESTS_PER_HOUR = 1
    build = post_build().json()

    assert post_build(id=build["id"]).json() == build


def test_create_build_rejects_the_id_of_another_users_build(post_build):
    assert post_build(id=BuildFactory().id).status_code == 409


def test_create_build_checks_the_app_limit(post_build, user):
    MiniAppFactory.create_batch(MAX_APP_COUNT, user=user)

    assert post_build().json()["code"] == "app_limit_reached"
    assert not Build.objects.exists()


def test_improvement_returns_404_for_another_users_app(post_build):
    assert post_build(appId=MiniAppFactory().id, instruction="Add a chart").status_code == 404


def test_improvement_returns_404_for_an_app_deleted_meanwhile(transactional_db, post_build, app):
    request_improvement = partial(post_build, appId=app.id, instruction="Add a chart")

    with run_blocked_by(app.delete, request_improvement) as request:
        pass

    assert request.result().status_code == 404


def test_build_fails_at_once_when_the_broker_is_down(stopped_broker, post_build):
    build = post_build().json()

    assert (build["status"], build["errorCode"]) == ("failed", "build_unavailable")


def test_build_that_reached_no_broker_uses_no_quota(stopped_broker, post_build, settings):
    settings.ASSISTANT_REQUESTS_PER_HOUR = 1
    post_build()

    assert post_build().status_code == 201


@pytest.mark.parametrize("status", ["queued", "generating", "validating"])
def test_build_without_a_live_worker_reads_as_failed(api_client, user, status):
    start = timezone.now() - timedelta(minutes=4)
    build = BuildFactory(user=user, status=status, created_at=start, heartbeat_at=start)

    body = api_client.get(f"/builds/{build.id}").json()

    assert (body["status"], body["errorCode"]) == ("failed", "build_interrupted")


def test_build_without_a_live_worker_uses_no_quota(api_client, post_build, settings, time_machine):
    settings.ASSISTANT_REQUESTS_PER_HOUR = 1
    post_build()
    time_machine.move_to(timezone.now() + timedelta(minutes=4))

    api_client.get("/builds")

    assert post_build().status_code == 201


def test_long_build_with_a_heartbeat_keeps_running(api_client, user):
    start = timezone.now() - timedelta(minutes=4)
    BuildFactory(user=user, status="generating", created_at=start)

    assert api_client.get("/builds").json()[0]["status"] == "generating"


def test_list_builds_returns_only_the_users_open_builds(api_client, user, app):
    unsaved_build = BuildFactory(user=user)
    BuildFactory(user=user, app=app)
    BuildFactory(user=user, status="cancelled")
    BuildFactory()

    assert [build["id"] for build in api_client.get("/builds").json()] == [str(unsaved_build.id)]


def test_cancel_discards_an_unsaved_preview(api_client, user):
    body = api_client.post(f"/builds/{BuildFactory(user=user).id}/cancel").json()

    assert (body["status"], body["html"]) == ("cancelled", "")


def test_cancel_leaves_a_saved_build_done(api_client, user, app):
    build = BuildFactory(user=user, app=app)

    assert api_client.post(f"/builds/{build.id}/cancel").json()["status"] == "done"


def test_cleanup_deletes_only_old_unsaved_builds(app):
    last_month = timezone.now() - timedelta(days=30)
    BuildFactory(created_at=last_month)
    expected_builds = {BuildFactory(), BuildFactory(created_at=last_month, app=app)}

    tasks.delete_expired_builds()

    assert set(Build.objects.all()) == expected_builds
