from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.passkeys.associations import build_android_asset_links, build_apple_association
from accounts.passkeys.serializers import (
    PasskeyAssertionSerializer,
    PasskeyRegistrationOptionsSerializer,
    PasskeyRegistrationSerializer,
    PasskeySerializer,
    PasskeySignInOptionsSerializer,
)
from accounts.passkeys.services.registration import (
    create_registration_options,
    delete_passkey,
    register_passkey,
)
from accounts.passkeys.services.sign_in import create_sign_in_options, sign_in_with_passkey
from accounts.serializers import SignInResultSerializer
from core.views import PublicAPIView


class PasskeyListView(APIView):
    @extend_schema(operation_id="listPasskeys", responses=PasskeySerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        passkeys = request.user.passkeys.order_by("created_at")
        return Response(PasskeySerializer(passkeys, many=True).data)

    @extend_schema(
        operation_id="registerPasskey",
        request=PasskeyRegistrationSerializer,
        responses={201: PasskeySerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        serializer = PasskeyRegistrationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        passkey = register_passkey(user=request.user, **serializer.validated_data)
        return Response(PasskeySerializer(passkey).data, status=HTTPStatus.CREATED)


class PasskeyView(APIView):
    @extend_schema(operation_id="deletePasskey", responses={204: None})
    def delete(self, request: AuthenticatedRequest, passkey_id: UUID) -> Response:
        delete_passkey(user=request.user, passkey_id=passkey_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class RegistrationOptionsView(APIView):
    @extend_schema(
        operation_id="createPasskeyRegistrationOptions",
        request=None,
        responses=PasskeyRegistrationOptionsSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        options = create_registration_options(user=request.user)
        return Response(PasskeyRegistrationOptionsSerializer(options).data)


class SignInOptionsView(PublicAPIView):
    @extend_schema(
        operation_id="createPasskeySignInOptions",
        request=None,
        responses=PasskeySignInOptionsSerializer,
    )
    def post(self, request: Request) -> Response:
        return Response(PasskeySignInOptionsSerializer(create_sign_in_options()).data)


class SignInView(PublicAPIView):
    @extend_schema(
        operation_id="verifyPasskey",
        request=PasskeyAssertionSerializer,
        responses=SignInResultSerializer,
    )
    def post(self, request: Request) -> Response:
        serializer = PasskeyAssertionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        result = sign_in_with_passkey(credential_json=serializer.validated_data)
        return Response(SignInResultSerializer(result).data)


# Apple and Google read the next two files, so they are not part of the app's API schema.


class AppleAssociationView(PublicAPIView):
    @extend_schema(exclude=True)
    def get(self, request: Request) -> Response:
        return Response(build_apple_association())


class AndroidAssetLinksView(PublicAPIView):
    @extend_schema(exclude=True)
    def get(self, request: Request) -> Response:
        return Response(build_android_asset_links())
