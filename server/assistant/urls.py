from django.urls import path

from assistant.views import ReplyStreamView

urlpatterns = [path("assistant/stream", ReplyStreamView.as_view())]
