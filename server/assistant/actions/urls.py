from django.urls import path

from assistant.actions import views

urlpatterns = [
    path("messages/<uuid:message_id>/action/confirm", views.ConfirmActionView.as_view()),
    path("messages/<uuid:message_id>/action/cancel", views.CancelActionView.as_view()),
    path("messages/<uuid:message_id>/action/result", views.ActionResultView.as_view()),
]
