from django.urls import path

from accounts.passkeys import views

urlpatterns = [
    path("auth/passkeys", views.PasskeyListView.as_view()),
    path("auth/passkeys/<uuid:passkey_id>", views.PasskeyView.as_view()),
    path("auth/passkeys/registration-options", views.RegistrationOptionsView.as_view()),
    path("auth/passkeys/sign-in-options", views.SignInOptionsView.as_view()),
    path("auth/passkeys/verify", views.SignInView.as_view()),
    path(".well-known/apple-app-site-association", views.AppleAssociationView.as_view()),
    path(".well-known/assetlinks.json", views.AndroidAssetLinksView.as_view()),
]
