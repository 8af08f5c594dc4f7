"""Moving-window counters that know their subjects only as keyed hashes."""

import hmac
import math
import time

from limits import RateLimitItem
from limits.storage import storage_from_string
from limits.strategies import MovingWindowRateLimiter

from shoalbook.errors import ApiError

IN_PROCESS_STORAGE_URL = "memory://"
# A request waits for Redis while it holds a database connection, which sync needs too.
REDIS_TIMEOUT_SECONDS = 2


class RateLimiter:
    def __init__(self, *, storage_url: str, secret_key: str) -> None:
        storage = storage_from_string(
            storage_url,
            wrap_exceptions=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self._limiter = MovingWindowRateLimiter(storage)
        self._secret_key = secret_key.encode()

    def count_request(
        self, limit: RateLimitItem, *, scope: str, subject: str, error_code: str = "rate_limited"
    ) -> None:
        """Count one request of `subject` in `scope`, or raise 429 when `limit` is reached."""
        key = self._hash_subject(scope, subject)
        if self._limiter.hit(limit, key):
            return
        reset_time = self._limiter.get_window_stats(limit, key).reset_time
        retry_seconds = max(1, math.ceil(reset_time - time.time()))
        message = f"The limit of {limit} for {scope} is reached"
        raise ApiError(429, error_code, message, {"Retry-After": str(retry_seconds)})

    def reset_count(self, limit: RateLimitItem, *, scope: str, subject: str) -> None:
        self._limiter.clear(limit, self._hash_subject(scope, subject))

    def _hash_subject(self, scope: str, subject: str) -> str:
        return hmac.new(self._secret_key, f"{scope}:{subject}".encode(), "sha256").hexdigest()
