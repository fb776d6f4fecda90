import logging
import secrets
from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac

from accounts.errors import EmailUnavailableError, InvalidCodeError
from accounts.models import SignInCode, User
from accounts.services.sessions import SignInResult, start_session
from core.database import acquire_advisory_lock, release_connection
from core.errors import RateLimitError

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPT_COUNT = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)


def send_sign_in_code(*, email: str, client_network: str) -> None:
    """E-mail a code that replaces any earlier one. Whether an account exists plays no part."""
    code = get_random_string(CODE_LENGTH, allowed_chars="0123456789")
    sign_in_code = _store_code(email=email, code=code, client_network=client_network)
    release_connection()

    try:
        _send_code_email(email=email, code=code)
    except OSError as error:
        logger.warning("SMTP delivery failed: %s", type(error).__name__)
        # A code that was guessed at keeps counting, or an outage would allow unlimited guesses.
        SignInCode.objects.filter(id=sign_in_code.id, failed_attempt_count=0).delete()
        raise EmailUnavailableError("SMTP server did not accept the message") from error


def sign_in_with_code(*, email: str, code: str, locale: str | None = None) -> SignInResult:
    if not _consume_code(email=email, code=code):
        raise InvalidCodeError("code is wrong, expired or already used")

    user, _ = User.objects.update_or_create(
        email=email, defaults={"locale": locale} if locale else {}
    )
    return start_session(user=user)


def delete_expired_sign_in_codes() -> None:
    SignInCode.objects.filter(created_at__lt=timezone.now() - RATE_LIMIT_WINDOW).delete()


@transaction.atomic
def _store_code(*, email: str, code: str, client_network: str) -> SignInCode:
    client_network_hash = _compute_hash(client_network)
    acquire_advisory_lock(client_network_hash)
    acquire_advisory_lock(email)

    _check_rate_limit(
        codes=SignInCode.objects.filter(client_network_hash=client_network_hash),
        limit=settings.SIGN_IN_CODES_PER_IP_PER_HOUR,
    )
    _check_rate_limit(
        codes=SignInCode.objects.filter(email=email),
        limit=settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR,
    )

    return SignInCode.objects.create(
        email=email, code_hash=_compute_hash(email, code), client_network_hash=client_network_hash
    )


def _check_rate_limit(*, codes: QuerySet[SignInCode], limit: int) -> None:
    window_start = timezone.now() - RATE_LIMIT_WINDOW
    recent_codes = codes.filter(created_at__gt=window_start)

    if recent_codes.count() >= limit:
        oldest_code = recent_codes.earliest("created_at")
        raise RateLimitError(
            f"limit of {limit} sign-in codes per hour is reached",
            retry_after_seconds=(oldest_code.created_at - window_start).total_seconds(),
        )


def _send_code_email(*, email: str, code: str) -> None:
    send_mail(
        subject=f"{code} is your Sayso code",
        message=(
            f"Your Sayso sign-in code is {code}.\n\n"
            f"It works once, within {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, you can ignore this e-mail.\n"
        ),
        from_email=None,
        recipient_list=[email],
    )


@transaction.atomic
def _consume_code(*, email: str, code: str) -> bool:
    """Return whether `code` is accepted. Raising here would roll back the attempt count."""
    acquire_advisory_lock(email)
    sign_in_code = SignInCode.objects.filter(email=email).order_by("created_at").last()
    if sign_in_code is None or not _is_usable(sign_in_code):
        return False

    if secrets.compare_digest(sign_in_code.code_hash, _compute_hash(email, code)):
        sign_in_code.is_used = True
    else:
        sign_in_code.failed_attempt_count += 1

    sign_in_code.save()
    return sign_in_code.is_used


def _is_usable(sign_in_code: SignInCode) -> bool:
    return (
        not sign_in_code.is_used
        and sign_in_code.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT
        and timezone.now() < sign_in_code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    )


def _compute_hash(*values: str) -> str:
    # Keyed with SECRET_KEY, because an unkeyed hash of six digits is reversed by enumeration.
    return salted_hmac("sign-in-code", ":".join(values), algorithm="sha256").hexdigest()
