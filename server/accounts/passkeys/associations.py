"""Describes the apps that may use the passkeys of PASSKEY_DOMAIN."""

from typing import Any

from django.conf import settings
from webauthn.helpers import bytes_to_base64url

ANDROID_RELATIONS = [
    "delegate_permission/common.get_login_creds",
    "delegate_permission/common.handle_all_urls",
]


def get_allowed_origins() -> list[str]:
    """Return the origins that iOS, each signed Android build and any extra client report."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(fingerprint)}"
        for fingerprint in settings.ANDROID_CERTIFICATE_FINGERPRINTS
    ]
    return [f"https://{settings.PASSKEY_DOMAIN}", *android_origins, *settings.PASSKEY_EXTRA_ORIGINS]


def build_apple_association() -> dict[str, Any]:
    return {"webcredentials": {"apps": settings.APPLE_APP_IDS}}


def build_android_asset_links() -> list[dict[str, Any]]:
    target = {
        "namespace": "android_app",
        "package_name": settings.ANDROID_PACKAGE_NAME,
        "sha256_cert_fingerprints": [
            fingerprint.hex(":").upper()
            for fingerprint in settings.ANDROID_CERTIFICATE_FINGERPRINTS
        ],
    }
    return [{"relation": ANDROID_RELATIONS, "target": target}]
