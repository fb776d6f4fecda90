from django.urls import path

from schedule import views

urlpatterns = [
    path("events", views.EventListView.as_view()),
    path("events/<uuid:event_id>", views.EventView.as_view()),
    path("reminders", views.ReminderListView.as_view()),
    path("reminders/<uuid:reminder_id>", views.ReminderView.as_view()),
]
