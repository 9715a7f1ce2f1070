"""The model-labelled regression set."""

from pathlib import Path

from benchmarks import understanding

UTTERANCES = understanding.load_utterances(
    Path(understanding.__file__).parent / "utterances" / "regression.jsonl"
)
