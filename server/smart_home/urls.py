from django.urls import path

from smart_home import views

urlpatterns = [
    path("home/link", views.HomeLinkView.as_view()),
    path("home/devices", views.DeviceListView.as_view()),
    path("home/devices/refresh", views.DeviceRefreshView.as_view()),
    path("home/command", views.DeviceCommandView.as_view()),
]
