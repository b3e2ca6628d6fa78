from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from photos.receipts.layout import TextBox

# A "|" separates the columns of a row.
RECEIPT_TEXT = """
TAP HOA CO BA
12 Nguyen Trai, Quan 1, TP HCM
HOA DON BAN HANG
Ngay: 05/01/2026 09:30
Gao thom 5kg | 165.000
Mut gung | 89.000
Trung ga | 32.000
Tong cong | 286.000
Tien khach dua | 300.000
Tien thua | 14.000
"""


def build_text_boxes(text):
    """Lay text out as the recognizer would report it: 20 pixel rows, 10 pixels a character."""
    boxes = []
    for row_index, line in enumerate(text.strip().splitlines()):
        for column_index, cell in enumerate(cell.strip() for cell in line.split("|")):
            left = complex(500 * column_index, 30 * row_index)
            if cell:
                boxes.append(TextBox(cell, 0.95, left, left + 10 * len(cell), 20))
    return boxes


def draw_receipt(text=RECEIPT_TEXT):
    lines = text.strip().splitlines()
    image = Image.new("RGB", (480, 40 * len(lines) + 60), "white")
    canvas, font = ImageDraw.Draw(image), ImageFont.load_default(24)
    for index, line in enumerate(lines):
        label, _, amount = line.partition(" | ")
        canvas.text((30, 30 + 40 * index), label, "black", font)
        canvas.text((450, 30 + 40 * index), amount, "black", font, anchor="ra")
    return image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (120, 80), "orange")).save(output, image_format, **options)
    return output.getvalue()
