"""Converts a site icon or a feed's image to the PNG that the API serves."""

import io

from PIL import Image, ImageOps

from troyline.errors import NoFeedDataError

LOGO_SIZE = (128, 128)
MIN_SIDE_PIXELS = 32
MAX_SIDE_PIXELS = 2048
MAX_ASPECT_RATIO = 2
IMAGE_FORMATS = ("PNG", "ICO", "JPEG", "GIF", "WEBP")


def parse_logo_image(body: bytes) -> Image.Image:
    """Refuse an image that is illegible in a small square, such as a banner or a 16-pixel icon."""
    image = Image.open(io.BytesIO(body), formats=IMAGE_FORMATS)
    short_side, long_side = sorted(image.size)
    max_long_side = min(MAX_SIDE_PIXELS, short_side * MAX_ASPECT_RATIO)
    if short_side < MIN_SIDE_PIXELS or long_side > max_long_side:
        raise NoFeedDataError(f"image size {image.width}x{image.height} is unsuitable for a logo")
    return image.convert("RGBA")


def encode_logo(image: Image.Image) -> bytes:
    """Centre `image` on white, so that a dark transparent logo shows in the dark theme."""
    padded_image = ImageOps.pad(image.convert("RGBA"), LOGO_SIZE, Image.Resampling.LANCZOS)
    logo = Image.alpha_composite(Image.new("RGBA", LOGO_SIZE, "white"), padded_image)
    output = io.BytesIO()
    logo.convert("RGB").save(output, "PNG", optimize=True)
    return output.getvalue()
