"""Rule-based parsers for transcribed English speech.

Each parser returns None for an utterance that it cannot read with confidence.
"""
