def create_attestation(client, authenticator):
    return authenticator.create_attestation(
        client.post("/auth/passkeys/registration-options").json()
    )


def post_attestation(client, credential):
    return client.post("/auth/passkeys", {"name": "Pixel 8", "credential": credential})


def register_passkey(client, authenticator):
    return post_attestation(client, create_attestation(client, authenticator))


def create_assertion(client, authenticator):
    return authenticator.create_assertion(client.post("/auth/passkeys/sign-in-options").json())


def post_assertion(client, credential):
    return client.post("/auth/passkeys/verify", credential)


def sign_in_with_passkey(client, authenticator):
    return post_assertion(client, create_assertion(client, authenticator))
