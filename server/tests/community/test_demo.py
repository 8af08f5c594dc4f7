import pytest

from dev.demo.accounts import ADMIN_EMAIL, FISHER_EMAIL, seed_accounts
from dev.demo.community import seed_community
from tests.support.community import list_posts


@pytest.fixture(autouse=True)
def seed_demo(context):
    with context.session_factory.begin() as session:
        seed_community(session, seed_accounts(session), context.media_store)


def test_demo_photos_are_served(client, sign_in):
    fisher = sign_in(FISHER_EMAIL)
    keys = [post["photoKey"] for post in list_posts(client, fisher) if post["photoKey"]]

    statuses = {client.get(f"/media/{key}", headers=fisher.headers).status_code for key in keys}

    assert statuses == {200}


@pytest.mark.parametrize("queue", ["posts", "comments"])
def test_demo_has_one_item_to_moderate(client, sign_in, queue):
    response = client.get(f"/admin/moderation/{queue}", headers=sign_in(ADMIN_EMAIL).headers)

    assert len(response.json()[queue]) == 1
