import factory

from accounts.tests.factories import UserFactory
from conversations.models import Conversation, Message, MessageRole, MessageStatus


class ConversationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Conversation

    user = factory.SubFactory(UserFactory)
    title = "Names for a cat"


class MessageFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Message

    conversation = factory.SubFactory(ConversationFactory)
    sequence_number = factory.Sequence(int)
    role = MessageRole.ASSISTANT
    content = "How about Miso?"
    status = MessageStatus.DONE
