"""Drawn images, since the repository holds no photographs."""

import math
import random

from PIL import Image, ImageDraw, ImageFilter


def draw_noodle_soup():
    """A bowl of white noodles, beef slices and spring onion in a clear broth, seen from above."""
    generator = random.Random(0)
    image = Image.new("RGB", (900, 900), (112, 78, 52))
    draw = ImageDraw.Draw(image)

    def pick_point(max_radius):
        angle, radius = generator.uniform(0, math.tau), max_radius * generator.random() ** 0.5
        return 450 + radius * math.cos(angle), 450 + radius * math.sin(angle)

    def vary_color(color):
        offset = generator.randint(-18, 18)
        return tuple(channel + offset for channel in color)

    for radius in range(430, 360, -1):
        draw.circle((450, 450), radius, (radius - 182, radius - 184, radius - 190))
    draw.circle((450, 450), 370, (192, 160, 98))
    for _ in range(150):
        x, y = pick_point(240)
        start = generator.uniform(0, 360)
        box = (x - 110, y - 70, x + 110, y + 70)
        draw.arc(box, start, start + 110, (170, 142, 92), 15)
        draw.arc(box, start, start + 110, vary_color((232, 222, 194)), 11)
    for _ in range(12):
        x, y = pick_point(190)
        for _ in range(160):
            center = (generator.gauss(x, 26), generator.gauss(y, 14))
            draw.circle(center, generator.uniform(5, 12), vary_color((150, 108, 88)))
    for _ in range(260):
        color = vary_color(generator.choice([(70, 125, 35), (135, 175, 70), (40, 90, 30)]))
        draw.circle(pick_point(300), generator.uniform(5, 12), outline=color, width=6)
    for _ in range(6):
        draw.circle(pick_point(200), 14, (225, 140, 60), outline=(200, 35, 20), width=7)
    return image.filter(ImageFilter.GaussianBlur(1.5))


def draw_text_page():
    image = Image.new("RGB", (600, 900), (240, 238, 232))
    draw = ImageDraw.Draw(image)
    for row_index in range(20):
        text = f"Pho bo tai   x{row_index + 1}   {45 * (row_index + 1)}.000"
        draw.text((60, 40 + 42 * row_index), text, "black", font_size=30)
    return image


def draw_landscape():
    image = Image.new("RGB", (900, 600), (130, 185, 235))
    draw = ImageDraw.Draw(image)
    draw.circle((650, 120), 60, (255, 225, 110))
    draw.polygon([(0, 420), (260, 160), (480, 380), (640, 260), (900, 420)], (95, 105, 120))
    draw.rectangle((0, 420, 900, 600), (75, 140, 65))
    return image
