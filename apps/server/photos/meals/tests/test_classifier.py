import numpy as np
import pytest

from photos.meals.classifier import MealClassifier
from photos.meals.dishes import DISH_NAMES

FEATURES = np.ones((2, 1), np.float32)


def build_classifier(probability_by_dish_key, food_logit=1.0):
    return MealClassifier(
        dish_keys=np.array(list(probability_by_dish_key)),
        dish_weights=np.zeros((len(probability_by_dish_key), 1)),
        dish_intercepts=np.log(list(probability_by_dish_key.values())),
        food_weights=np.zeros(1),
        food_intercept=np.array(food_logit),
        reference_features=np.zeros(1),
    )


def test_committed_classifier_covers_exactly_the_listed_dishes():
    assert sorted(MealClassifier.load().dish_keys) == sorted(DISH_NAMES)


def test_three_likeliest_dishes_are_returned_in_order():
    classifier = build_classifier({"banh_mi": 0.1, "hu_tieu": 0.3, "pho": 0.4, "bun_rieu": 0.2})

    predictions = classifier.predict_dishes(FEATURES)

    assert [(prediction.dish_key, prediction.probability) for prediction in predictions] == [
        ("pho", pytest.approx(0.4)),
        ("hu_tieu", pytest.approx(0.3)),
        ("bun_rieu", pytest.approx(0.2)),
    ]


def test_no_dish_is_returned_when_all_are_equally_likely():
    classifier = build_classifier(dict.fromkeys(DISH_NAMES, 1 / 30))

    assert classifier.predict_dishes(FEATURES) == []


def test_no_dish_is_returned_when_the_food_classifier_rejects():
    classifier = build_classifier({"pho": 0.9, "hu_tieu": 0.1}, food_logit=-1.0)

    assert classifier.predict_dishes(FEATURES) == []
