from concurrent.futures import ThreadPoolExecutor

from dawabahi.stores.models import Member
from tests.outbox import read_mailed_code
from tests.support import (
    PASSWORD,
    create_invite,
    generate_email,
    generate_phone,
    post_sign_in,
    read_error,
    read_json,
    sign_up,
)


def post_acceptance(user, code):
    return user.post("/invites/accept", json={"code": code})


def get_access(owner):
    return read_json(owner.get(f"/stores/{owner.store_id}/access"))


def delete_member(owner, user_id):
    return owner.delete(f"/stores/{owner.store_id}/members/{user_id}")


def test_a_mailed_invite_lands_a_new_user_in_the_store(client, session, owner):
    email = generate_email()
    create_invite(owner, email=email)

    user = sign_up(client, inviteCode=read_mailed_code(session, email))

    assert user.store_id == owner.store_id


def test_an_existing_user_joins_with_a_code_in_any_spelling(owner, other_owner):
    code = create_invite(owner)["code"].lower().replace("-", " ")

    store = read_json(post_acceptance(other_owner, code))

    assert store == {"id": owner.store_id, "name": "Nair Medicals", "role": "staff"}


def test_an_invite_admits_one_of_several_concurrent_users(client, owner):
    code = create_invite(owner)["code"]
    users = [sign_up(client) for _ in range(3)]

    with ThreadPoolExecutor(3) as executor:
        statuses = executor.map(lambda user: post_acceptance(user, code).status_code, users)

    assert sorted(statuses) == [200, 422, 422]


def test_accepting_again_after_a_lost_response_succeeds(owner, other_owner):
    code = create_invite(owner)["code"]
    post_acceptance(other_owner, code)

    assert read_json(post_acceptance(other_owner, code))["id"] == owner.store_id


def test_an_owner_who_enters_their_own_code_stays_owner(owner):
    assert read_json(post_acceptance(owner, create_invite(owner)["code"]))["role"] == "owner"


def test_an_invite_expires(owner, other_owner, advance_clock):
    code = create_invite(owner)["code"]
    advance_clock(days=7)

    assert read_error(post_acceptance(other_owner, code)) == (422, "invalid_invite")


def test_a_cancelled_invite_is_refused(owner, other_owner):
    invite = create_invite(owner)

    owner.delete(f"/stores/{owner.store_id}/invites/{invite['id']}")

    assert read_error(post_acceptance(other_owner, invite["code"])) == (422, "invalid_invite")


def test_another_store_cannot_cancel_an_invite(owner, other_owner):
    invite = create_invite(owner)

    other_owner.delete(f"/stores/{other_owner.store_id}/invites/{invite['id']}")

    assert len(get_access(owner)["invites"]) == 1


def test_a_sign_up_with_a_wrong_code_creates_no_account(client):
    body = {"name": "Ravi", "login": generate_phone(), "password": PASSWORD, "inviteCode": "AAAA"}

    assert read_error(client.post("/auth/signup", json=body)) == (422, "invalid_invite")
    assert post_sign_in(client, body["login"]).status_code == 401


def test_the_owner_lists_members_and_unused_invites(owner, staff):
    create_invite(owner, name="Meena")

    access = get_access(owner)

    assert [member["phone"] for member in access["members"]] == [owner.login, staff.login]
    assert [invite["name"] for invite in access["invites"]] == ["Meena"]


def test_removal_takes_effect_on_the_next_request(owner, staff):
    delete_member(owner, staff.user_id)

    response = staff.get(f"/stores/{staff.store_id}/files/{staff.user_id}")

    assert read_error(response) == (403, "not_a_member")


def test_removal_takes_a_sequence_number_so_that_devices_pull_it(session, owner, staff):
    member = session.get(Member, (staff.store_id, staff.user_id))
    old_sequence = member.sequence

    delete_member(owner, staff.user_id)

    session.refresh(member)
    assert member.sequence > old_sequence


def test_removed_staff_rejoin_only_with_a_new_code(owner, other_owner):
    old_code = create_invite(owner)["code"]
    post_acceptance(other_owner, old_code)
    delete_member(owner, other_owner.user_id)

    assert post_acceptance(other_owner, old_code).status_code == 422
    assert post_acceptance(other_owner, create_invite(owner)["code"]).status_code == 200


def test_the_owner_cannot_be_removed(owner):
    assert read_error(delete_member(owner, owner.user_id)) == (422, "owner_not_removable")


def test_another_store_cannot_remove_a_member(staff, other_owner):
    assert read_error(delete_member(other_owner, staff.user_id)) == (404, "not_found")
