from typing import Any

from django.core.mail.message import sanitize_address
from rest_framework import serializers

from accounts.models import MAX_LOCALE_LENGTH, User
from accounts.services.sessions import SignInResult
from accounts.services.sign_in_codes import CODE_LENGTH

MAX_EMAIL_LENGTH = 254
LOCALE_PATTERN = r"^[A-Za-z]{2,8}([-_][A-Za-z0-9]{1,8})*$"


class SignInCodeSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)

    def validate_email(self, email: str) -> str:
        """Return the address as SMTP will see it, so that one mailbox is one account."""
        try:
            return sanitize_address(email.lower(), "ascii")
        except ValueError as error:
            raise serializers.ValidationError("Enter a valid email address.") from error


class CodeVerificationSerializer(SignInCodeSerializer):
    code = serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$")
    locale = serializers.RegexField(LOCALE_PATTERN, max_length=MAX_LOCALE_LENGTH, required=False)


class UserSerializer(serializers.ModelSerializer[User]):
    locale = serializers.RegexField(LOCALE_PATTERN, max_length=MAX_LOCALE_LENGTH)

    class Meta:
        model = User
        fields = ["id", "email", "locale", "ttsRate", "autoSpeak", "dataDeletedAt", "createdAt"]
        extra_kwargs = {
            "email": {"read_only": True},
            "ttsRate": {"source": "tts_rate", "required": True},
            "autoSpeak": {"source": "auto_speak", "required": True},
            "dataDeletedAt": {"source": "data_deleted_at", "read_only": True},
            "createdAt": {"source": "created_at"},
        }


class SignInResultSerializer(serializers.Serializer[SignInResult]):
    token = serializers.CharField()
    user = UserSerializer()
