from django.urls import include, path

urlpatterns = [
    path("", include("assistant.urls")),
    path("", include("assistant.actions.urls")),
    path("", include("conversations.urls")),
    path("", include("accounts.urls")),
    path("", include("accounts.passkeys.urls")),
    path("", include("schedule.urls")),
    path("", include("mini_apps.urls")),
    path("", include("smart_home.urls")),
    path("", include("privacy.urls")),
    path("", include("core.urls")),
]

handler400 = "core.error_responses.handle_bad_request"
handler404 = "core.error_responses.handle_not_found"
handler500 = "core.error_responses.handle_server_error"
