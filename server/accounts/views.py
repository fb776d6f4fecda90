from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.client_address import get_client_network
from accounts.serializers import (
    CodeVerificationSerializer,
    SignInCodeSerializer,
    SignInResultSerializer,
    UserSerializer,
)
from accounts.services.sessions import end_other_sessions, end_session
from accounts.services.sign_in_codes import send_sign_in_code, sign_in_with_code
from accounts.services.users import update_user
from core.views import PublicAPIView


class SignInCodeView(PublicAPIView):
    @extend_schema(
        operation_id="requestSignInCode", request=SignInCodeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        serializer = SignInCodeSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        send_sign_in_code(client_network=get_client_network(request), **serializer.validated_data)
        return Response(status=HTTPStatus.NO_CONTENT)


class CodeVerificationView(PublicAPIView):
    @extend_schema(
        operation_id="verifySignInCode",
        request=CodeVerificationSerializer,
        responses=SignInResultSerializer,
    )
    def post(self, request: Request) -> Response:
        serializer = CodeVerificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        result = sign_in_with_code(**serializer.validated_data)
        return Response(SignInResultSerializer(result).data)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        end_session(session=request.auth)
        return Response(status=HTTPStatus.NO_CONTENT)


class SignOutOthersView(APIView):
    @extend_schema(operation_id="signOutOthers", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        end_other_sessions(session=request.auth)
        return Response(status=HTTPStatus.NO_CONTENT)


class MeView(APIView):
    @extend_schema(operation_id="getMe", responses=UserSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(UserSerializer(request.user).data)

    @extend_schema(operation_id="updateMe", request=UserSerializer, responses=UserSerializer)
    def patch(self, request: AuthenticatedRequest) -> Response:
        serializer = UserSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)

        user = update_user(user=request.user, changes=serializer.validated_data)
        return Response(UserSerializer(user).data)
