"""Regression floors on the development data. docs/routing.md has the figures on unseen data."""

import pytest

from evals.measures import has_expected_skill, is_correct
from evals.outcomes import read_rows, route_rows
from evals.score_routing import DEVELOPMENT_FILES
from routing.classifier.storage import TRAINING_DIRECTORY
from routing.classifier.trainer import read_training_examples
from routing.text import build_item_key


@pytest.fixture(scope="module")
def outcomes():
    return route_rows(row for path in DEVELOPMENT_FILES for row in read_rows(path, {"text"}))


def test_skill_is_right_on_97_percent(outcomes):
    assert sum(map(has_expected_skill, outcomes)) / len(outcomes) >= 0.97


def test_row_is_fully_right_on_95_percent(outcomes):
    assert sum(map(is_correct, outcomes)) / len(outcomes) >= 0.95


def test_no_development_sentence_is_in_training_data(outcomes):
    training_keys = {
        build_item_key(example.text) for example in read_training_examples(TRAINING_DIRECTORY)
    }
    development_keys = {build_item_key(outcome.expected["text"]) for outcome in outcomes}

    assert training_keys & development_keys <= {""}
