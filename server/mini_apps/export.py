"""A user's apps and builds as rows for the data export."""

import json
from collections.abc import Iterator
from typing import Any

from accounts.models import User
from mini_apps.selectors import get_stored_values, list_apps
from mini_apps.serializers import AppVersionSerializer, BuildDetailSerializer, MiniAppSerializer

BUILD_CHUNK_SIZE = 20


def export_apps(*, user: User) -> Iterator[dict[str, Any]]:
    for app in list_apps(user=user):
        yield {
            **MiniAppSerializer(app).data,
            "description": app.description,
            "versions": [
                {**AppVersionSerializer(version).data, "html": version.html}
                for version in app.versions.order_by("number")
            ],
            "data": {key: json.loads(value) for key, value in get_stored_values(app=app).items()},
        }


def export_builds(*, user: User) -> Iterator[dict[str, Any]]:
    for build in user.builds.order_by("created_at").iterator(BUILD_CHUNK_SIZE):
        yield BuildDetailSerializer(build).data
