import pytest

from mini_apps.limits import MAX_APP_COUNT
from mini_apps.models import Build
from mini_apps.tests.factories import DESCRIPTION, MiniAppFactory


@pytest.fixture
def propose_action(fake_llm, send_message):
    def propose(tool_name, **arguments):
        fake_llm.queue_tool_call(tool_name, arguments)
        return send_message("I have an idea for you")[-1]["message"]

    return propose


@pytest.fixture
def confirm_action(api_client):
    return lambda message: api_client.post(f"/messages/{message['id']}/action/confirm").json()


def test_build_app_builds_nothing_before_confirmation(propose_action):
    message = propose_action("build_app", description=DESCRIPTION)

    assert message["action"]["state"] == "proposed"
    assert not Build.objects.exists()


def test_confirmed_build_app_links_to_its_build(propose_action, confirm_action):
    action = confirm_action(propose_action("build_app", description=DESCRIPTION))["action"]

    assert Build.objects.get(id=action["args"]["buildId"]).prompt == DESCRIPTION


def test_build_app_is_refused_at_the_app_limit(propose_action, confirm_action, user):
    MiniAppFactory.create_batch(MAX_APP_COUNT, user=user)

    error = confirm_action(propose_action("build_app", description=DESCRIPTION))

    assert error["code"] == "app_limit_reached"


def test_confirmed_edit_app_starts_an_improvement(propose_action, confirm_action, user):
    app = MiniAppFactory(user=user)

    confirm_action(propose_action("edit_app", appId=str(app.id), instruction="Add a chart"))

    assert app.builds.get().prompt == "Add a chart"


def test_edit_app_proposes_nothing_for_another_users_app(propose_action):
    message = propose_action("edit_app", appId=str(MiniAppFactory().id), instruction="Add a chart")

    assert message["action"] is None
    assert "couldn't find that app" in message["content"]


def test_edit_app_fails_when_the_app_was_deleted(propose_action, confirm_action, user):
    app = MiniAppFactory(user=user)
    message = propose_action("edit_app", appId=str(app.id), instruction="Add a chart")
    app.delete()

    assert confirm_action(message)["action"]["error"] == "app_deleted"


def test_system_prompt_lists_the_users_apps(send_message, fake_llm, user):
    app = MiniAppFactory(user=user, name="Café\nlog")

    send_message("I have an idea for you")

    assert f'- "Café\\nlog" (appId {app.id})' in fake_llm.requests[0]["messages"][0]["content"]
