from typing import Any

import webauthn
from django.conf import settings
from django.db import transaction
from django.utils import timezone
from webauthn.authentication.verify_authentication_response import VerifiedAuthentication
from webauthn.helpers import (
    options_to_json_dict,
    parse_authentication_credential_json,
    parse_client_data_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import AuthenticationCredential, UserVerificationRequirement

from accounts.passkeys.associations import get_allowed_origins
from accounts.passkeys.challenges import consume_challenge, create_challenge
from accounts.passkeys.errors import PasskeySignInError
from accounts.passkeys.models import Passkey
from accounts.services.sessions import SignInResult, start_session

CHALLENGE_PURPOSE = "sign-in"


def create_sign_in_options() -> dict[str, Any]:
    options = webauthn.generate_authentication_options(
        rp_id=settings.PASSKEY_DOMAIN,
        challenge=create_challenge(purpose=CHALLENGE_PURPOSE),
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return options_to_json_dict(options)


@transaction.atomic
def sign_in_with_passkey(*, credential_json: dict[str, Any]) -> SignInResult:
    try:
        credential = parse_authentication_credential_json(credential_json)
    except (WebAuthnException, ValueError) as error:
        raise PasskeySignInError(f"credential is malformed: {error}") from error

    passkey = _lock_passkey(credential)
    assertion = _verify_assertion(passkey=passkey, credential=credential)

    passkey.sign_count = assertion.new_sign_count
    passkey.last_used_at = timezone.now()
    passkey.save(update_fields=["sign_count", "last_used_at"])
    return start_session(user=passkey.user)


def _lock_passkey(credential: AuthenticationCredential) -> Passkey:
    passkey = Passkey.objects.select_for_update().filter(credential_id=credential.raw_id).first()

    # The library leaves the comparison of the user handle to its caller.
    if passkey is None or credential.response.user_handle != passkey.user.auth_subject.encode():
        raise PasskeySignInError("no passkey has this credential id and user handle")
    return passkey


def _verify_assertion(
    *, passkey: Passkey, credential: AuthenticationCredential
) -> VerifiedAuthentication:
    try:
        challenge = parse_client_data_json(credential.response.client_data_json).challenge
        assertion = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,  # consume_challenge() below proves that we issued it.
            expected_rp_id=settings.PASSKEY_DOMAIN,
            expected_origin=get_allowed_origins(),
            credential_public_key=bytes(passkey.public_key),
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    # Malformed CBOR or JSON raises built-in exceptions as well as WebAuthnException.
    except Exception as error:
        raise PasskeySignInError(f"credential is invalid: {error}") from error

    if not consume_challenge(challenge=challenge, purpose=CHALLENGE_PURPOSE):
        raise PasskeySignInError("challenge is unknown, expired or already used")
    return assertion
