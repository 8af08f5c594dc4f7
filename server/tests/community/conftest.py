import pytest

from tests.support.community import create_post


@pytest.fixture
def author(sign_in):
    return sign_in(display_name="Tomas")


@pytest.fixture
def post(client, author):
    return create_post(client, author)
