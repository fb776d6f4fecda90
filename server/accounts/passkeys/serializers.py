"""Options and credentials use WebAuthn's JSON forms, in which binary values are base64url."""

from typing import Any

from rest_framework import serializers

from accounts.passkeys.models import MAX_NAME_LENGTH, Passkey

MAX_ENCODED_LENGTH = 16_384
CREDENTIAL_TYPES = ["public-key"]


class PasskeySerializer(serializers.ModelSerializer[Passkey]):
    class Meta:
        model = Passkey
        fields = ["id", "name", "createdAt", "lastUsedAt"]
        extra_kwargs = {
            "createdAt": {"source": "created_at"},
            "lastUsedAt": {"source": "last_used_at"},
        }


class RelyingPartySerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    name = serializers.CharField()


class PasskeyUserSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    name = serializers.CharField()
    displayName = serializers.CharField()


class CredentialParametersSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(CREDENTIAL_TYPES)
    alg = serializers.IntegerField()


class CredentialDescriptorSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(CREDENTIAL_TYPES)
    id = serializers.CharField(max_length=MAX_ENCODED_LENGTH)


class AuthenticatorSelectionSerializer(serializers.Serializer[Any]):
    residentKey = serializers.ChoiceField(["required"])
    requireResidentKey = serializers.BooleanField()
    userVerification = serializers.ChoiceField(["required"])


class PasskeyRegistrationOptionsSerializer(serializers.Serializer[Any]):
    rp = RelyingPartySerializer()
    user = PasskeyUserSerializer()
    challenge = serializers.CharField()
    pubKeyCredParams = CredentialParametersSerializer(many=True)
    excludeCredentials = CredentialDescriptorSerializer(many=True)
    authenticatorSelection = AuthenticatorSelectionSerializer()


class PasskeySignInOptionsSerializer(serializers.Serializer[Any]):
    rpId = serializers.CharField()
    challenge = serializers.CharField()
    userVerification = serializers.ChoiceField(["required"])


class AttestationResponseSerializer(serializers.Serializer[Any]):
    clientDataJSON = serializers.CharField(max_length=MAX_ENCODED_LENGTH)
    attestationObject = serializers.CharField(max_length=MAX_ENCODED_LENGTH)


class PasskeyAttestationSerializer(CredentialDescriptorSerializer):
    rawId = serializers.CharField(max_length=MAX_ENCODED_LENGTH)
    response = AttestationResponseSerializer()


class PasskeyRegistrationSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    credential = PasskeyAttestationSerializer()


class AssertionResponseSerializer(serializers.Serializer[Any]):
    clientDataJSON = serializers.CharField(max_length=MAX_ENCODED_LENGTH)
    authenticatorData = serializers.CharField(max_length=MAX_ENCODED_LENGTH)
    signature = serializers.CharField(max_length=MAX_ENCODED_LENGTH)
    userHandle = serializers.CharField(max_length=MAX_ENCODED_LENGTH, required=False)


class PasskeyAssertionSerializer(CredentialDescriptorSerializer):
    rawId = serializers.CharField(max_length=MAX_ENCODED_LENGTH)
    response = AssertionResponseSerializer()
