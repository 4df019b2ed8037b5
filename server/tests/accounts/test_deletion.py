from dawabahi.accounts.models import User
from dawabahi.stores.models import Member, Store
from tests.support import PASSWORD, create_invite, post_sign_in, read_error, read_json, sign_up


def post_deletion(user, password=PASSWORD):
    return user.post("/account/deletion", json={"password": password})


def post_form(client, login, password=PASSWORD):
    return client.post("/delete-account", data={"login": login, "password": password})


def test_deletion_erases_the_login_and_revokes_its_tokens(session, staff):
    assert post_deletion(staff).status_code == 204

    assert session.get(User, staff.user_id) is None
    assert staff.get("/account").status_code == 401


def test_deletion_needs_the_password(staff):
    assert read_error(post_deletion(staff, "wrong password")) == (403, "wrong_password")


def test_a_deleted_member_stays_as_the_author_of_documents(session, staff):
    post_deletion(staff)

    member = session.get(Member, (staff.store_id, staff.user_id))
    assert member.name == "Ravi Kumar"
    assert member.removed_at is not None


def test_a_deleted_login_signs_up_again_without_its_stores(client, owner):
    post_deletion(owner)

    assert sign_up(client, owner.login).store_id is None


def test_deleting_the_owner_closes_the_store_and_keeps_it(session, owner, staff):
    post_deletion(owner)

    assert read_json(staff.get("/account"))["stores"] == []
    assert session.get(Store, (owner.store_id, owner.store_id)).name == "Nair Medicals"


def test_deleting_the_owner_cancels_the_invites(client, owner):
    code = create_invite(owner)["code"]
    post_deletion(owner)

    assert sign_up(client).post("/invites/accept", json={"code": code}).status_code == 422


def test_the_page_deletes_the_account(client, owner):
    response = post_form(client, f"+91 {owner.login}")

    assert "Your account is deleted" in response.text
    assert post_sign_in(client, owner.login).status_code == 401


def test_the_page_refuses_a_wrong_password(client, owner):
    response = post_form(client, owner.login, "wrong password")

    assert "do not match" in response.text
    assert owner.get("/account").status_code == 200


def test_the_page_shows_the_typed_login_as_text(client):
    assert 'value="&#34;&gt;&lt;b&gt;"' in post_form(client, '"><b>').text
