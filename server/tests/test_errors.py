from fastapi.testclient import TestClient

from dev.processes import find_free_port
from dev.settings import create_development_settings
from shoalbook.application import create_application
from shoalbook.context import create_context


def test_unexpected_error_has_the_common_shape(context):
    app = create_application(context)

    @app.get("/failure")
    def raise_error():
        raise ValueError("marisol@example.org")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")
    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "The request failed"}


def test_database_outage_gives_unavailable(mailer, tmp_path):
    settings = create_development_settings(
        database_url=f"postgresql://127.0.0.1:{find_free_port()}/absent", media_directory=tmp_path
    )
    app = create_application(create_context(settings=settings, mailer=mailer, redis_url=None))
    response = TestClient(app).get("/health")
    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
