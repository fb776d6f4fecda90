import pytest

from core.changes import Change, Resource


def test_get_returns_the_signed_in_user_in_one_query(api_client, user, django_assert_num_queries):
    with django_assert_num_queries(1):
        response = api_client.get("/me")

    assert response.json()["id"] == str(user.id)


def test_patch_stores_the_voice_settings(api_client, user):
    api_client.patch("/me", {"ttsRate": 1.5, "autoSpeak": True})

    user.refresh_from_db()
    assert (user.tts_rate, user.auto_speak) == (1.5, True)


def test_patch_publishes_a_change(api_client, user, published_changes):
    api_client.patch("/me", {"autoSpeak": True})

    assert published_changes == [Change(user.id, Resource.ME)]


def test_patch_cannot_change_the_address(api_client, user):
    api_client.patch("/me", {"email": "other@example.com"})

    assert api_client.get("/me").json()["email"] == user.email


@pytest.mark.parametrize(
    "body",
    [
        {"ttsRate": 0.4},
        {"ttsRate": 2.1},
        {"ttsRate": "NaN"},
        {"ttsRate": 10**400},
        {"locale": "not a locale"},
    ],
)
def test_patch_rejects_an_invalid_field(api_client, body):
    response = api_client.patch("/me", body)

    assert response.json()["fieldErrors"].keys() == body.keys()
