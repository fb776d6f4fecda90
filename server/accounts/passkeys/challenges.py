"""Single-use WebAuthn challenges.

A challenge is signed rather than stored, so that an anonymous request for one writes no row.
A row is written when a verified response uses it, and prevents a second use.
"""

from datetime import timedelta
from uuid import uuid4

from django.core.signing import BadSignature, TimestampSigner
from django.utils import timezone

from accounts.passkeys.models import UsedChallenge

CHALLENGE_LIFETIME = timedelta(minutes=5)
# Longer than the lifetime, so that clock skew between servers cannot allow a second use.
USED_CHALLENGE_RETENTION = timedelta(minutes=15)


def create_challenge(*, purpose: str) -> bytes:
    return _create_signer(purpose).sign(uuid4().hex).encode()


def consume_challenge(*, challenge: bytes, purpose: str) -> bool:
    """Return whether `challenge` was created for `purpose`, is unexpired and was not yet used."""
    try:
        challenge_id = _create_signer(purpose).unsign(
            challenge.decode(errors="replace"), max_age=CHALLENGE_LIFETIME
        )
    except BadSignature:
        return False

    _, is_first_use = UsedChallenge.objects.get_or_create(id=challenge_id)
    return is_first_use


def delete_expired_challenges() -> None:
    UsedChallenge.objects.filter(created_at__lt=timezone.now() - USED_CHALLENGE_RETENTION).delete()


def _create_signer(purpose: str) -> TimestampSigner:
    return TimestampSigner(salt=f"passkey-challenge:{purpose}")
