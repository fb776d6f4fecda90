import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT_FLAG = 0x01
USER_VERIFIED_FLAG = 0x04
ATTESTED_DATA_FLAG = 0x40
AAGUID = bytes(16)


class SoftwareAuthenticator:
    """Holds one ES256 credential and answers WebAuthn options as a phone does."""

    def __init__(self):
        self.origin = "https://sayso.example"
        self.is_user_verified = True
        self.sign_count = 0
        self.user_handle = None
        self.credential_id = secrets.token_bytes(32)
        self.private_key = ec.generate_private_key(ec.SECP256R1())

    def create_attestation(self, options):
        self.user_handle = options["user"]["id"]
        authenticator_data = (
            self._build_authenticator_data(options["rp"]["id"], ATTESTED_DATA_FLAG)
            + AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + self._encode_public_key()
        )
        attestation = encode_cbor({"fmt": "none", "attStmt": {}, "authData": authenticator_data})

        return self._build_credential(
            clientDataJSON=bytes_to_base64url(self._build_client_data("webauthn.create", options)),
            attestationObject=bytes_to_base64url(attestation),
        )

    def create_assertion(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_authenticator_data(options["rpId"])
        signature = self.private_key.sign(
            authenticator_data + sha256(client_data).digest(), ec.ECDSA(hashes.SHA256())
        )

        return self._build_credential(
            clientDataJSON=bytes_to_base64url(client_data),
            authenticatorData=bytes_to_base64url(authenticator_data),
            signature=bytes_to_base64url(signature),
            userHandle=self.user_handle,
        )

    def _build_credential(self, **response):
        encoded_id = bytes_to_base64url(self.credential_id)
        return {"type": "public-key", "id": encoded_id, "rawId": encoded_id, "response": response}

    def _build_client_data(self, ceremony, options):
        client_data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(client_data).encode()

    def _build_authenticator_data(self, domain, extra_flags=0):
        flags = USER_PRESENT_FLAG | extra_flags
        if self.is_user_verified:
            flags |= USER_VERIFIED_FLAG
        return sha256(domain.encode()).digest() + bytes([flags]) + self.sign_count.to_bytes(4)

    def _encode_public_key(self):
        point = self.private_key.public_key().public_numbers()
        # COSE labels: key type EC2, algorithm ES256, curve P-256, x, y.
        return encode_cbor({1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)})
