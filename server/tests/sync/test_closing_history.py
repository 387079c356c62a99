from datetime import timedelta

from dev.fake_clock import FakeClock
from tests.sync.phone import Phone, get_ids
from tests.sync.read_requests import fetch_json


def test_pages_reach_closings_older_than_the_pull_window(
    admin_phone: Phone, clock: FakeClock
) -> None:
    closings = []
    for _ in range(3):
        closings.append(admin_phone.create_closing([]))
        clock.advance(timedelta(days=10))
    admin_phone.push_accepted(closings[1], closings[2], closings[0])

    first_page = fetch_json(admin_phone, "/closings", limit="2")
    last_page = fetch_json(admin_phone, "/closings", limit="2", before=first_page["nextCursor"])

    assert get_ids(first_page["closings"]) == [closings[2].id, closings[1].id]
    assert (get_ids(last_page["closings"]), last_page["nextCursor"]) == ([closings[0].id], None)


def test_a_clerk_lists_their_own_closings_and_an_admin_lists_all(
    admin_phone: Phone, clerk_phone: Phone
) -> None:
    admin_closing, clerk_closing = admin_phone.create_closing([]), clerk_phone.create_closing([])
    admin_phone.push_accepted(admin_closing)
    clerk_phone.push_accepted(clerk_closing)

    assert get_ids(fetch_json(clerk_phone, "/closings")["closings"]) == [clerk_closing.id]
    assert get_ids(fetch_json(admin_phone, "/closings")["closings"]) == [
        clerk_closing.id,
        admin_closing.id,
    ]
