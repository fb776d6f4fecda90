from typing import Any
from uuid import UUID

import webauthn
from django.conf import settings
from django.db import transaction
from django.shortcuts import get_object_or_404
from webauthn.helpers import (
    options_to_json_dict,
    parse_client_data_json,
    parse_registration_credential_json,
)
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)
from webauthn.registration.verify_registration_response import VerifiedRegistration

from accounts.models import User
from accounts.passkeys.associations import get_allowed_origins
from accounts.passkeys.challenges import consume_challenge, create_challenge
from accounts.passkeys.errors import PasskeyLimitError, PasskeyRegistrationError
from accounts.passkeys.models import MAX_CREDENTIAL_ID_BYTES, Passkey
from accounts.services.users import lock_user
from core.changes import Resource, publish_change

MAX_PASSKEY_COUNT = 20


def create_registration_options(*, user: User) -> dict[str, Any]:
    _check_passkey_count(user)

    options = webauthn.generate_registration_options(
        rp_id=settings.PASSKEY_DOMAIN,
        rp_name="Sayso",
        user_id=user.auth_subject.encode(),
        user_name=user.email,
        challenge=create_challenge(purpose=_get_challenge_purpose(user)),
        # A resident key lets the user sign in without typing an e-mail address.
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=bytes(passkey.credential_id))
            for passkey in user.passkeys.all()
        ],
    )
    return options_to_json_dict(options)


@transaction.atomic
def register_passkey(*, user: User, name: str, credential: dict[str, Any]) -> Passkey:
    _check_passkey_count(lock_user(user_id=user.id))
    registration = _verify_registration(user=user, credential_json=credential)

    passkey, is_created = Passkey.objects.get_or_create(
        credential_id=registration.credential_id,
        defaults={
            "user": user,
            "name": name,
            "public_key": registration.credential_public_key,
            "sign_count": registration.sign_count,
        },
    )
    if not is_created:
        raise PasskeyRegistrationError("credential id is already registered")

    publish_change(user_id=user.id, resource=Resource.PASSKEYS)
    return passkey


def delete_passkey(*, user: User, passkey_id: UUID) -> None:
    get_object_or_404(Passkey, user=user, id=passkey_id).delete()
    publish_change(user_id=user.id, resource=Resource.PASSKEYS)


def _verify_registration(*, user: User, credential_json: dict[str, Any]) -> VerifiedRegistration:
    try:
        credential = parse_registration_credential_json(credential_json)
        challenge = parse_client_data_json(credential.response.client_data_json).challenge
        registration = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=challenge,  # consume_challenge() below proves that we issued it.
            expected_rp_id=settings.PASSKEY_DOMAIN,
            expected_origin=get_allowed_origins(),
            require_user_verification=True,
        )
    # Malformed CBOR or JSON raises built-in exceptions as well as WebAuthnException.
    except Exception as error:
        raise PasskeyRegistrationError(f"credential is invalid: {error}") from error

    if len(registration.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise PasskeyRegistrationError(f"credential id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes")
    if not consume_challenge(challenge=challenge, purpose=_get_challenge_purpose(user)):
        raise PasskeyRegistrationError("challenge is unknown, expired or already used")
    return registration


def _check_passkey_count(user: User) -> None:
    if user.passkeys.count() >= MAX_PASSKEY_COUNT:
        raise PasskeyLimitError(f"an account has at most {MAX_PASSKEY_COUNT} passkeys")


def _get_challenge_purpose(user: User) -> str:
    return f"registration:{user.id}"
