from dataclasses import replace

import jwt
import pytest
from sqlalchemy import update

from dawabahi.accounts.models import AuthSession
from tests.support import post_refresh, read_error, read_json, sign_in, sign_up


@pytest.fixture
def user(client):
    return sign_up(client)


def refresh_tokens(user):
    tokens = read_json(post_refresh(user.client, user.refresh_token))
    return replace(user, access_token=tokens["accessToken"], refresh_token=tokens["refreshToken"])


def test_a_refresh_rotates_the_refresh_token(user):
    refreshed = refresh_tokens(user)

    assert refreshed.refresh_token != user.refresh_token
    assert refreshed.get("/account").status_code == 200


@pytest.mark.parametrize("delay_hours", [0, 48])
def test_a_retry_after_a_lost_refresh_response_keeps_the_session(user, advance_clock, delay_hours):
    refresh_tokens(user)
    advance_clock(hours=delay_hours)

    retried = refresh_tokens(user)

    assert refresh_tokens(retried).get("/account").status_code == 200


def test_the_first_response_to_a_duplicated_refresh_stays_valid(user):
    first = refresh_tokens(user)
    refresh_tokens(user)

    assert refresh_tokens(first).get("/account").status_code == 200


def test_reusing_a_token_whose_successor_was_used_revokes_the_session(client, user):
    latest = refresh_tokens(refresh_tokens(user))

    assert read_error(post_refresh(client, user.refresh_token)) == (401, "invalid_token")
    assert latest.get("/account").status_code == 401


def test_two_holders_of_one_refresh_token_cannot_both_continue(client, user, advance_clock):
    first_holder = refresh_tokens(user)
    advance_clock(minutes=2)
    second_holder = refresh_tokens(user)

    assert post_refresh(client, first_holder.refresh_token).status_code == 401
    assert second_holder.get("/account").status_code == 401


def test_a_token_issued_after_the_restored_backup_still_refreshes(user, session):
    latest = refresh_tokens(refresh_tokens(user))
    restored_row = {"generation": 0, "exchanged_generation": None}
    session.execute(update(AuthSession).filter_by(user_id=user.user_id).values(restored_row))
    session.commit()

    assert refresh_tokens(latest).get("/account").status_code == 200


def test_an_expired_access_token_is_refused(user, settings, monkeypatch):
    monkeypatch.setattr(settings, "access_token_seconds", -2)

    assert read_error(refresh_tokens(user).get("/account")) == (401, "invalid_token")


def test_a_refresh_token_is_not_an_access_token(user):
    assert replace(user, access_token=user.refresh_token).get("/account").status_code == 401


def test_an_access_token_is_not_a_refresh_token(client, user):
    assert post_refresh(client, user.access_token).status_code == 401


def test_a_token_signed_with_another_secret_is_refused(user):
    claims = jwt.decode(user.access_token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.from_secret("x" * 32, "HS256"), "HS256")

    assert replace(user, access_token=token).get("/account").status_code == 401


def test_sign_out_revokes_both_tokens(client, user):
    client.post("/auth/logout", json={"refreshToken": user.refresh_token})

    assert user.get("/account").status_code == 401
    assert post_refresh(client, user.refresh_token).status_code == 401


def test_sign_out_keeps_the_other_sessions(client, user):
    other_session = sign_in(client, user.login)

    client.post("/auth/logout", json={"refreshToken": user.refresh_token})

    assert other_session.get("/account").status_code == 200
