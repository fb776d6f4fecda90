import secrets

import factory

from accounts.passkeys.models import Passkey
from accounts.tests.factories import UserFactory


class PasskeyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Passkey

    user = factory.SubFactory(UserFactory)
    name = "Phone"
    credential_id = factory.LazyFunction(secrets.token_bytes)
    public_key = b"public key"
    sign_count = 0
