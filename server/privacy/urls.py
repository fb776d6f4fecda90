from django.urls import path

from privacy import views

urlpatterns = [
    path("exports", views.ExportListView.as_view()),
    path("exports/<uuid:export_id>", views.ExportView.as_view()),
    path("exports/<uuid:export_id>/file", views.ExportFileView.as_view()),
    path("me/data", views.UserDataView.as_view()),
    path("me/account", views.AccountView.as_view()),
]
