from django.urls import path

from mini_apps.views import apps, builds

urlpatterns = [
    path("builds", builds.BuildListView.as_view()),
    path("builds/<uuid:build_id>", builds.BuildView.as_view()),
    path("builds/<uuid:build_id>/cancel", builds.CancelBuildView.as_view()),
    path("apps", apps.AppListView.as_view()),
    path("apps/<uuid:app_id>", apps.AppView.as_view()),
    path("apps/<uuid:app_id>/data", apps.AppDataView.as_view()),
    path("apps/<uuid:app_id>/versions", apps.VersionListView.as_view()),
    path(
        "apps/<uuid:app_id>/versions/<uuid:version_id>/restore", apps.RestoreVersionView.as_view()
    ),
]
