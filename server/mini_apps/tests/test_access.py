import pytest

from mini_apps.tests.factories import BuildFactory, MiniAppFactory

ROW_ROUTES = [
    ("get", "/builds/{build.id}"),
    ("post", "/builds/{build.id}/cancel"),
    ("post", "/apps"),
    ("get", "/apps/{app.id}"),
    ("patch", "/apps/{app.id}"),
    ("delete", "/apps/{app.id}"),
    ("get", "/apps/{app.id}/data"),
    ("put", "/apps/{app.id}/data"),
    ("get", "/apps/{app.id}/versions"),
    ("post", "/apps/{app.id}/versions/{app.current_version_id}/restore"),
]


def request_another_users_row(client, method, path):
    build = BuildFactory()
    body = {"buildId": build.id, "name": "Renamed", "key": "a", "value": "1", "baseRevision": 0}
    return getattr(client, method)(path.format(app=MiniAppFactory(), build=build), body)


@pytest.mark.parametrize(("method", "path"), ROW_ROUTES)
def test_route_returns_404_for_another_user(api_client, method, path):
    assert request_another_users_row(api_client, method, path).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"), [*ROW_ROUTES, ("get", "/apps"), ("get", "/builds"), ("post", "/builds")]
)
def test_route_returns_401_without_a_token(anonymous_client, method, path):
    assert request_another_users_row(anonymous_client, method, path).status_code == 401
