import pytest

from accounts.passkeys.tests.authenticator import SoftwareAuthenticator


@pytest.fixture(autouse=True)
def _configure_relying_party(settings):
    settings.PASSKEY_DOMAIN = "sayso.example"
    settings.PASSKEY_EXTRA_ORIGINS = []
    settings.APPLE_APP_IDS = ["TEAM123456.eu.sayso.app"]
    settings.ANDROID_PACKAGE_NAME = "eu.sayso.app"
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = [b"\xfb" * 32]


@pytest.fixture
def authenticator():
    return SoftwareAuthenticator()
