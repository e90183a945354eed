"""Turn an uploaded picture into the JPEG that phones download."""

import io
from dataclasses import dataclass

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_PIXEL_COUNT = 64_000_000
MAX_SIDE_PX = 1600
JPEG_QUALITY = 80
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF")


class ImageError(ValueError):
    """The file is not a usable picture. The message names the cause."""


@dataclass(frozen=True)
class ProcessedImage:
    jpeg: bytes
    width: int
    height: int


def process_image(data: bytes) -> ProcessedImage:
    """Return `data` as an upright sRGB JPEG without metadata, at most MAX_SIDE_PX a side."""
    if len(data) > MAX_FILE_BYTES:
        raise ImageError(f"The file exceeds the limit of {MAX_FILE_BYTES:,} bytes.")
    source = _convert_to_srgba(_decode_image(data))
    # A new image inherits no metadata, and gives transparent areas a white background.
    result = Image.new("RGB", source.size, "white")
    result.paste(source, mask=source)
    output = io.BytesIO()
    result.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return ProcessedImage(output.getvalue(), result.width, result.height)


def _decode_image(data: bytes) -> Image.Image:
    try:
        image = Image.open(io.BytesIO(data), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        if image.mode == "I;16":
            # Pillow's conversion clips 16-bit grey values instead of scaling them.
            return _resize_upright(image.point(lambda value: value / 256).convert("L"))
        # Pillow resizes palette and 1-bit images without interpolation.
        return _resize_upright(image.convert("RGBA") if image.mode in ("P", "1") else image)
    except Image.DecompressionBombError as error:
        raise ImageError(f"The image exceeds the limit of {MAX_PIXEL_COUNT:,} pixels.") from error
    except UnidentifiedImageError as error:
        raise ImageError("The file is not a JPEG, PNG, WebP or AVIF image.") from error
    except (OSError, RuntimeError, SyntaxError, ValueError) as error:
        raise ImageError(f"The image is damaged: {error}.") from error


def _resize_upright(image: Image.Image) -> Image.Image:
    image.thumbnail((MAX_SIDE_PX, MAX_SIDE_PX), Image.Resampling.LANCZOS)
    return ImageOps.exif_transpose(image)


def _convert_to_srgba(image: Image.Image) -> Image.Image:
    """Apply the embedded colour profile: without it, Display P3 and Adobe RGB photos look dull."""
    profile = image.info.get("icc_profile")
    if not profile or image.mode not in ("RGB", "RGBA", "CMYK"):
        return image.convert("RGBA")
    try:
        transform = ImageCms.buildTransform(
            io.BytesIO(profile),
            ImageCms.createProfile("sRGB"),
            inMode=image.mode,
            outMode="RGBA" if image.mode == "RGBA" else "RGB",
        )
    except ImageCms.PyCMSError as error:
        raise ImageError(f"The image's colour profile is damaged: {error}.") from error
    return transform.apply(image).convert("RGBA")
