from io import BytesIO

from PIL import Image


def encode_image(image_format="PNG", size=(64, 64), mode="RGB"):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format)
    return output.getvalue()
