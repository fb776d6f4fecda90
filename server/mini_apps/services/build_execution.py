"""Runs a queued build in a Celery worker."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from functools import partial
from uuid import UUID

from asgiref.sync import async_to_sync, sync_to_async
from django.db import transaction
from django.utils import timezone

from core.database import release_connection
from llm.errors import LlmError
from mini_apps.errors import BuildFailedError
from mini_apps.generation.completion import Progress
from mini_apps.generation.document import read_title
from mini_apps.generation.pipeline import generate_app, improve_app
from mini_apps.limits import MAX_NAME_LENGTH
from mini_apps.models import RUNNING_BUILD_STATUSES, Build, BuildErrorCode, BuildStatus, MiniApp
from mini_apps.selectors import get_stored_values
from mini_apps.services.build_lifecycle import fail_build, update_unfinished_build
from mini_apps.services.versions import add_version

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 1.0
GENERATION_TIMEOUT_SECONDS = 15 * 60


def run_build(*, build_id: UUID) -> None:
    build = _claim_build(build_id)
    if build is None:
        return

    try:
        html = _generate_html(build)
        if html is not None:
            _store_result(build, html)
    except BuildFailedError as error:
        logger.info("Build %s failed: %s", build.id, error)
        fail_build(build, error.error_code, refusal=error.refusal)
    except (LlmError, TimeoutError) as error:
        logger.warning("Build %s got no answer from the LLM: %r", build.id, error)
        fail_build(build, BuildErrorCode.UNAVAILABLE)
    except Exception:
        fail_build(build, BuildErrorCode.INTERRUPTED)
        raise


def _claim_build(build_id: UUID) -> Build | None:
    """Return the build to exactly one caller, however often its task is delivered."""
    builds = Build.objects.filter(id=build_id)
    claimed_count = builds.filter(status=BuildStatus.QUEUED).update(
        status=BuildStatus.GENERATING, heartbeat_at=timezone.now()
    )
    return builds.select_related("app__current_version").first() if claimed_count else None


def _generate_html(build: Build) -> str | None:
    progress = Progress()
    if build.app is None:
        generate = partial(generate_app, description=build.prompt, progress=progress)
    else:
        _check_base_version(build, build.app)
        generate = partial(
            improve_app,
            html=build.app.current_version.html,
            instruction=build.prompt,
            stored_values=get_stored_values(app=build.app),
            progress=progress,
        )
    return async_to_sync(_run_with_heartbeat)(generate, build.id, progress)


async def _run_with_heartbeat(
    generate: Callable[[], Awaitable[str]], build_id: UUID, progress: Progress
) -> str | None:
    """Return the result of `generate`, or None once the build is cancelled or deleted."""
    generation = asyncio.ensure_future(asyncio.wait_for(generate(), GENERATION_TIMEOUT_SECONDS))
    try:
        while await sync_to_async(_save_progress)(build_id, progress):
            await asyncio.wait([generation], timeout=HEARTBEAT_INTERVAL_SECONDS)
            if generation.done():
                return generation.result()
        return None
    finally:
        generation.cancel()
        await asyncio.wait([generation])


def _save_progress(build_id: UUID, progress: Progress) -> bool:
    updated_count = Build.objects.filter(id=build_id, status__in=RUNNING_BUILD_STATUSES).update(
        status=progress.status, line_count=progress.line_count, heartbeat_at=timezone.now()
    )
    release_connection()
    return updated_count == 1


@transaction.atomic
def _store_result(build: Build, html: str) -> None:
    if build.app_id is None:
        name = (build.name or read_title(html) or build.prompt)[:MAX_NAME_LENGTH].strip()
        update_unfinished_build(build, status=BuildStatus.DONE, html=html, name=name)
        return

    app = MiniApp.objects.select_for_update().filter(id=build.app_id).first()
    if app is None:
        return
    _check_base_version(build, app)
    if update_unfinished_build(build, status=BuildStatus.DONE):
        add_version(locked_app=app, html=html, instruction=build.prompt)


def _check_base_version(build: Build, app: MiniApp) -> None:
    if app.current_version_id != build.base_version_id:
        detail = f"version {build.base_version_id} is no longer current"
        raise BuildFailedError(BuildErrorCode.VERSION_CHANGED, detail)
