import threading
from concurrent.futures import ThreadPoolExecutor

import httpx2

from dev.processes import POLL_INTERVAL_SECONDS, wait_until
from tests.support.entries import build_entry, pull_page
from tests.support.media import post_media

NO_ANSWER = "no answer"


class SyncingPhone:
    """Keeps sending entries with a photo each, and retries a request until it is acknowledged."""

    def __init__(self, api, user):
        self.photo_keys_by_acknowledged_id = {}
        # Each is NO_ANSWER, or the status and code of an error response.
        self.failures = set()
        self._api = api
        self._user = user
        self._is_finishing = threading.Event()
        self._is_aborted = threading.Event()
        self._executor = ThreadPoolExecutor(1)

    def __enter__(self):
        self._future = self._executor.submit(self._send_entries)
        return self

    def __exit__(self, *_exception_info):
        self._is_aborted.set()
        self._executor.shutdown()

    def wait_for_acknowledgements(self):
        expected_count = len(self.photo_keys_by_acknowledged_id) + 3
        wait_until(
            lambda: self._future.done() or len(self.photo_keys_by_acknowledged_id) >= expected_count
        )
        assert not self._future.done(), self._future.exception()

    def finish_syncing(self):
        """Send a few more entries, which shows that the service works, and stop."""
        self.wait_for_acknowledgements()
        self._is_finishing.set()
        self._future.result()

    def restore_diary(self):
        """Download every entry and photo, and return the photo keys by entry ID."""
        photo_keys_by_id = {}
        page = {"cursor": "", "hasMore": True}
        while page["hasMore"]:
            page = pull_page(self._api, self._user, cursor=page["cursor"])
            photo_keys_by_id |= {entry["id"]: entry["photoKeys"] for entry in page["entries"]}
        for [key] in photo_keys_by_id.values():
            self._api.get(f"/media/{key}", headers=self._user.headers).raise_for_status()
        return photo_keys_by_id

    def _send_entries(self):
        while not self._is_finishing.is_set():
            upload = self._retry_request(lambda: post_media(self._api, self._user))
            self._send_entry(build_entry(photoKeys=[upload["key"]]))

    def _send_entry(self, entry):
        options = {"headers": self._user.headers, "json": {"entries": [entry]}}
        body = self._retry_request(lambda: self._api.post("/sync/entries", **options))
        assert body["results"][0]["status"] == "applied"
        self.photo_keys_by_acknowledged_id[entry["id"]] = entry["photoKeys"]

    def _retry_request(self, send_request):
        while not self._is_aborted.is_set():
            try:
                response = send_request()
            except httpx2.TransportError:
                self.failures.add(NO_ANSWER)
            else:
                if response.is_success:
                    return response.json()
                self.failures.add((response.status_code, response.json()["code"]))
            self._is_aborted.wait(POLL_INTERVAL_SECONDS)
        raise InterruptedError("The phone was stopped during a request")
