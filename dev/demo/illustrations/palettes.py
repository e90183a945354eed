"""The colours of each season and time of day."""

from dataclasses import dataclass, replace

from PIL import ImageColor


@dataclass(frozen=True)
class Palette:
    sky: str = "#6db9e6"
    haze: str = "#e6f4ee"
    sun: str = "#ffd84a"
    cloud: str = "#ffffff"
    rock: str = "#9fbbd2"
    shadow: str = "#2f5a8c"
    snow: str = "#ffffff"
    meadow: str = "#a5d776"
    grass: str = "#4fa567"
    forest: str = "#1f4a45"
    foliage: str = "#3f8f62"
    water: str = "#2f9db0"
    window: str = "#35566b"
    ambient: str = "#ffffff"
    """The colour of the light on buildings and people."""


SUMMER = Palette()
SPRING = replace(
    SUMMER, sky="#9fd8d0", haze="#f4f8e4", rock="#b9d3c8", shadow="#36696c", meadow="#9cd684"
)
DAWN = Palette(
    sky="#7f93d2", haze="#ffdcc4", sun="#fff3cf", cloud="#ffeee6", rock="#e9aaa4",
    shadow="#4d4f92", snow="#fff1ea", meadow="#a9bd8c", grass="#55887a", forest="#26404f",
    foliage="#3f7069", water="#6f86bd", ambient="#ffeae4",
)  # fmt: skip
GOLDEN_HOUR = Palette(
    sky="#f5b56e", haze="#fef0c6", sun="#fffbe8", cloud="#fff3d9", rock="#e6b78e",
    shadow="#85606f", snow="#fff6e2", meadow="#dccf6c", grass="#8aa449", forest="#2c4a38",
    foliage="#5c8a3f", water="#5aa0a0", window="#5b4a48", ambient="#fff0d6",
)  # fmt: skip
AUTUMN = Palette(
    sky="#62b6dc", haze="#fdf6e6", rock="#cfc0be", shadow="#415a8f", meadow="#e3c266",
    grass="#b3853c", forest="#2c4644", foliage="#efa12c", water="#1f8792", ambient="#fff6e8",
)  # fmt: skip
WINTER = Palette(
    sky="#8fb4de", haze="#fbeeea", sun="#fffaf0", rock="#b4bfd6", shadow="#4a6099",
    meadow="#ffffff", grass="#c5d6ee", forest="#2b4a5a", foliage="#d99a44",
)  # fmt: skip
DUSK = Palette(
    sky="#39427f", haze="#f5ab8c", sun="#ffe3b0", cloud="#eeaaa6", rock="#b27f9b",
    shadow="#2f3068", snow="#ffd9d0", meadow="#62847c", grass="#335c62", forest="#172b3c",
    foliage="#27505a", water="#3d4783", window="#ffd45e", ambient="#d6bdc8",
)  # fmt: skip
NIGHT = Palette(
    sky="#0f1d3f", haze="#4b7a9b", sun="#f6f1d5", cloud="#6c8db0", rock="#48678f",
    shadow="#101c40", snow="#c4d8ee", meadow="#3a6a70", grass="#214854", forest="#0d2030",
    foliage="#1a3f4a", water="#15305a", window="#ffd45e", ambient="#93a6c9",
)  # fmt: skip


def mix_colors(first: str, second: str, second_share: float) -> str:
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return "#" + bytes(round(a + (b - a) * second_share) for a, b in channels).hex()


def multiply_colors(first: str, second: str) -> str:
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return "#" + bytes(a * b // 255 for a, b in channels).hex()
