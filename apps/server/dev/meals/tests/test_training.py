import numpy as np

from dev.meals.features import find_duplicates
from dev.meals.score import Outcome, format_row
from dev.meals.train import fit_classifier

LABELS = ["pho", "banh_mi", "com_tam", "not_food"]


def generate_features(label_indexes):
    """Noise in which the label's index selects a group of raised features."""
    features = np.random.default_rng(0).random((len(label_indexes), 2, 200), np.float32)
    for photo_features, label_index in zip(features, label_indexes, strict=True):
        photo_features[:, 50 * label_index : 50 * (label_index + 1)] += 2
    return features


def test_fitted_classifier_separates_dishes_and_non_food():
    features = generate_features([0, 1, 2, 3] * 21)
    classifier = fit_classifier(features[4:], np.array(LABELS * 20), np.zeros(1))

    top_keys = [
        [prediction.dish_key for prediction in classifier.predict_dishes(photo_features)[:1]]
        for photo_features in features[:4]
    ]

    assert top_keys == [["pho"], ["banh_mi"], ["com_tam"], []]


def test_only_the_later_photo_of_a_similar_pair_is_a_duplicate():
    features = generate_features([0, 1, 2, 3, 1])
    features[4] = features[1] * 1.05

    assert find_duplicates(features, 0.7).tolist() == [False, False, False, False, True]


def test_rejected_photo_counts_as_a_miss():
    outcomes = [
        Outcome("pho", ["pho", "hu_tieu", "bun_rieu"]),
        Outcome("pho", ["hu_tieu", "bun_rieu", "pho"]),
        Outcome("pho", ["hu_tieu", "bun_rieu", "bun_mam"]),
        Outcome("pho", []),
    ]

    assert format_row("Phone", outcomes).split() == ["Phone", "4", "25.0%", "50.0%", "25.0%"]
