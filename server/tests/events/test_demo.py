from dev.demo.accounts import FISHER_EMAIL, seed_accounts
from dev.demo.events import seed_events
from tests.support.events import list_events


def test_demo_has_one_full_event_and_one_that_the_fisher_attends(client, context, sign_in):
    with context.session_factory.begin() as session:
        seed_events(session, seed_accounts(session), context.media_store)

    events = list_events(client, sign_in(FISHER_EMAIL))

    assert len(events) == 5
    assert sum(event["rsvpCount"] == event["capacity"] for event in events) == 1
    assert sum(event["isGoing"] for event in events) == 1
