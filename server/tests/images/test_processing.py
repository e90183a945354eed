import io

import pytest
from PIL import ExifTags, Image, ImageCms

from daymark.images.processing import MAX_FILE_BYTES, ImageError, process_image
from tests.images.support import encode_image

SIZE = (40, 20)
RED = (255, 0, 0)
RED_IMAGE = Image.new("RGB", SIZE, RED)
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def convert_image(image, image_format="JPEG", **options):
    return Image.open(io.BytesIO(process_image(encode_image(image, image_format, **options)).jpeg))


@pytest.mark.parametrize(
    ("image", "image_format", "expected"),
    [
        (RED_IMAGE, "WEBP", RED),
        (RED_IMAGE, "AVIF", RED),
        (RED_IMAGE.convert("CMYK"), "JPEG", RED),
        (RED_IMAGE.convert("P"), "PNG", RED),
        (Image.new("I;16", SIZE, 0x8000), "PNG", (128, 128, 128)),
    ],
)
def test_keeps_the_color_of_each_format_and_mode(image, image_format, expected):
    assert convert_image(image, image_format).getpixel((0, 0)) == pytest.approx(expected, abs=4)


def test_makes_transparent_areas_white():
    assert convert_image(Image.new("RGBA", SIZE), "PNG").getpixel((0, 0)) == (255, 255, 255)


def test_applies_the_color_profile():
    red_blue_swapped_profile = (
        SRGB_PROFILE.replace(b"rXYZ", b"swap").replace(b"bXYZ", b"rXYZ").replace(b"swap", b"bXYZ")
    )

    result = convert_image(RED_IMAGE, icc_profile=red_blue_swapped_profile)

    assert result.getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=4)


def test_reduces_a_large_image():
    assert convert_image(Image.new("RGB", (2000, 4000))).size == (800, 1600)


def test_does_not_enlarge_a_small_image():
    assert convert_image(RED_IMAGE).size == SIZE


def test_rotates_by_the_exif_orientation():
    image_with_red_left_half = Image.new("RGB", SIZE)
    image_with_red_left_half.paste(RED, (0, 0, 20, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    result = convert_image(image_with_red_left_half, exif=exif)

    assert result.size == (20, 40)
    assert result.getpixel((10, 2)) == pytest.approx(RED, abs=4)


def test_strips_metadata():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    data = encode_image(RED_IMAGE, exif=exif, comment="private", xmp=b"private")

    assert data.count(b"private") == 3
    assert b"private" not in process_image(data).jpeg


@pytest.mark.parametrize("data", [b"", b"<svg/>", encode_image(RED_IMAGE, "GIF")])
def test_rejects_other_formats(data):
    with pytest.raises(ImageError, match="not a JPEG, PNG, WebP or AVIF"):
        process_image(data)


def test_rejects_a_truncated_image():
    data = encode_image(Image.effect_noise((200, 200), 50))

    with pytest.raises(ImageError, match="truncated"):
        process_image(data[: len(data) // 2])


def test_rejects_a_damaged_color_profile():
    with pytest.raises(ImageError, match="colour profile"):
        convert_image(RED_IMAGE, icc_profile=b"damaged")


def test_rejects_too_many_pixels():
    with pytest.raises(ImageError, match="64,000,000 pixels"):
        convert_image(Image.new("1", (8001, 8000)), "PNG")


def test_rejects_too_many_bytes():
    with pytest.raises(ImageError, match="26,214,400 bytes"):
        process_image(bytes(MAX_FILE_BYTES + 1))
