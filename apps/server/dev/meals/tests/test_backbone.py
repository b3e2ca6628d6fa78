import pickle

import pytest

from dev.meals.checkpoint import read_tensors
from dev.meals.graph import build_graph


def test_checkpoint_that_references_a_function_is_refused(tmp_path):
    path = tmp_path / "checkpoint.pth"
    path.write_bytes(pickle.dumps(len))

    with pytest.raises(pickle.UnpicklingError, match=r"unsupported global builtins\.len"):
        read_tensors(path)


def test_network_of_another_depth_is_refused():
    with pytest.raises(ValueError, match="has 64 convolutions, got 0"):
        build_graph([])
