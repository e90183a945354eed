import hashlib

import pytest
from PIL import Image

from tests.images.support import encode_image

PNG = encode_image(Image.new("RGB", (40, 20)), "PNG")


@pytest.fixture
def upload_image(client, api_key_headers):
    return lambda data: client.post(
        "/backoffice/images", files={"file": data}, headers=api_key_headers
    )


def test_serves_an_upload_as_a_jpeg_under_its_digest(client, auth_headers, upload_image):
    uploaded = upload_image(PNG).json()

    response = client.get(uploaded["url"], headers=auth_headers)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert hashlib.sha256(response.content).hexdigest() == uploaded["sha256"]


def test_gives_a_repeated_upload_the_same_url(upload_image):
    assert upload_image(PNG).json()["url"] == upload_image(PNG).json()["url"]


def test_answers_a_rejected_file_with_its_cause(upload_image):
    response = upload_image(b"%PDF-1.7")

    assert response.status_code == 422
    assert "not a JPEG" in response.json()["detail"][0]["msg"]


def test_answers_an_unknown_digest_with_404(client, auth_headers):
    assert client.get(f"/images/{'0' * 64}", headers=auth_headers).status_code == 404
