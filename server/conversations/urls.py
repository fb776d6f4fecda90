from django.urls import path

from conversations import views

urlpatterns = [
    path("conversations", views.ConversationListView.as_view()),
    path("conversations/search", views.ConversationSearchView.as_view()),
    path("conversations/<uuid:conversation_id>", views.ConversationView.as_view()),
    path("conversations/<uuid:conversation_id>/messages", views.MessageListView.as_view()),
    path("messages/<uuid:message_id>", views.MessageView.as_view()),
    path("messages/<uuid:message_id>/stop", views.StopMessageView.as_view()),
]
