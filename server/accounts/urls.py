from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.CodeVerificationView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("auth/sign-out-others", views.SignOutOthersView.as_view()),
    path("me", views.MeView.as_view()),
]
