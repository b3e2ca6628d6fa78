"""Labelled sentences and the commands that score routing on them."""
