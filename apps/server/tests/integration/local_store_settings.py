"""The production settings, with an App Store on loopback."""

import os

from config.settings import *  # noqa: F403

APP_STORE_API_URLS = {"production": os.environ["TEST_APP_STORE_URL"]}
