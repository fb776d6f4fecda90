def test_apple_association_lists_the_app_ids(anonymous_client):
    response = anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["TEAM123456.eu.sayso.app"]}}


def test_android_asset_links_list_the_package_and_its_certificates(anonymous_client):
    [statement] = anonymous_client.get("/.well-known/assetlinks.json").json()

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "eu.sayso.app",
        "sha256_cert_fingerprints": [":".join(["FB"] * 32)],
    }
