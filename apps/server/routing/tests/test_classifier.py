import subprocess
import sys
import unicodedata
from collections import Counter

import numpy as np
import pytest

from routing.classifier import classify_sentence, get_model, storage
from routing.classifier.features import extract_features, parse_sentence
from routing.classifier.trainer import read_training_examples, train_model
from routing.skills import Skill


def classify_text(text):
    return classify_sentence(parse_sentence(text))


def extract_word_pairs(text):
    return extract_features(parse_sentence(text))[1]


@pytest.fixture
def small_training_directory(tmp_path, monkeypatch):
    directory = tmp_path / "training"
    directory.mkdir()
    (directory / "money.record.txt").write_text("phở 45k\nxăng 50k\ntaxi 90k\ncơm 30k\nsách 80k\n")
    (directory / "smalltalk.txt").write_text("chào\nhello\ncảm ơn\ntạm biệt\nngủ ngon\n")
    (directory / "info.gold.txt").write_text("giá vàng\nvàng lên\nvàng SJC\ngold\nvàng nhẫn\n")
    monkeypatch.setattr(storage, "TRAINING_DIRECTORY", directory)
    return directory


@pytest.mark.parametrize(
    ("text", "expected_skill"),
    [
        ("hôm qua mua thịt gà 95k", Skill.MONEY_RECORD),
        ("trưa nay ăn bún mọc", Skill.NUTRITION_RECORD),
        ("trưa nay ăn bún mọc 40k", Skill.MONEY_RECORD),
        ("Quang trả mình 700k", Skill.MONEY_DEBT),
        ("mai nhắc mình đóng 300k tiền nước", Skill.REMINDER_CREATE),
        ("mai Đà Lạt có mưa không", Skill.INFO_WEATHER),
        ("bật bài hát nào đó đi", Skill.UNKNOWN),
    ],
)
def test_expected_skill_is_most_likely(text, expected_skill):
    probabilities = classify_text(text)

    assert max(probabilities, key=probabilities.get) is expected_skill


@pytest.mark.parametrize("text", ["", "🙂", "giá vàng hôm nay"])
def test_probabilities_of_24_skills_sum_to_one(text):
    probabilities = classify_text(text).values()

    assert (len(probabilities), sum(probabilities)) == (24, pytest.approx(1, abs=1e-5))


def test_unicode_form_and_letter_case_do_not_change_result():
    decomposed_text = unicodedata.normalize("NFD", "TIỀN ĐIỆN 500K")

    assert classify_text(decomposed_text) == classify_text("tiền điện 500k")


def test_spoken_and_written_amounts_have_same_word_pairs():
    assert extract_word_pairs("phở bốn mươi nghìn") == extract_word_pairs("phở 45k")


def test_no_training_sentence_is_repeated():
    counts = Counter(example.text for example in read_training_examples(storage.TRAINING_DIRECTORY))

    assert [text for text, count in counts.items() if count > 1] == []


def test_training_is_deterministic(small_training_directory):
    examples = read_training_examples(small_training_directory)

    assert np.array_equal(train_model(examples).weights, train_model(examples).weights)


def test_cached_model_predicts_like_trained_model(small_training_directory, tmp_path):
    features = extract_features(parse_sentence("phở 20k"))
    trained_model = storage.load_or_train_model(tmp_path)

    cached_model = storage.load_model(storage.build_model_path(tmp_path))

    expected = trained_model.predict_probabilities(features)
    assert cached_model.predict_probabilities(features) == expected


def test_corrupt_cache_file_is_rebuilt(small_training_directory, tmp_path):
    path = storage.build_model_path(tmp_path)
    path.write_bytes(b"PK\x03\x04 truncated")

    storage.load_or_train_model(tmp_path)

    assert len(storage.load_model(path).skills) == 3


def test_unwritable_cache_still_gives_model(small_training_directory, tmp_path):
    (tmp_path / "file").touch()

    assert len(storage.load_or_train_model(tmp_path / "file" / "cache").skills) == 3


def test_changed_sentences_change_cache_path(small_training_directory, tmp_path, monkeypatch):
    monkeypatch.setattr(storage, "ROUTING_DIRECTORY", tmp_path)
    original_path = storage.build_model_path()

    (small_training_directory / "smalltalk.txt").write_text("hi\n")

    assert storage.build_model_path() != original_path


def test_warm_start_imports_neither_scikit_learn_nor_django():
    get_model()
    script = (
        "import sys; import routing.router; routing.classifier.get_model();"
        "print(sorted({'sklearn', 'django'} & sys.modules.keys()))"
    )

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=storage.ROUTING_DIRECTORY.parent, text=True
    )

    assert output == "[]\n"
