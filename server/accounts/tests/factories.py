import factory
from rest_framework.test import APIClient

from accounts.models import User
from accounts.services.sessions import start_session


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")


def create_auth_headers(user):
    return {"Authorization": f"Bearer {start_session(user=user).token}"}


def create_api_client(user):
    return APIClient(headers=create_auth_headers(user))
