from uuid import uuid4

import pytest

from mini_apps import tasks
from mini_apps.tests.factories import DESCRIPTION, MiniAppFactory


@pytest.fixture
def app(user):
    return MiniAppFactory(user=user)


@pytest.fixture
def post_build(api_client):
    """Queue a build. Its task is not sent, because the test's transaction never commits."""

    def post(**body):
        defaults = {"id": str(uuid4()), "description": DESCRIPTION}
        return api_client.post("/builds", defaults | body)

    return post


@pytest.fixture
def run_build(api_client, post_build):
    def run(**body):
        build_id = post_build(**body).json()["id"]
        tasks.run_build(build_id)
        return api_client.get(f"/builds/{build_id}").json()

    return run
