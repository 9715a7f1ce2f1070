import json
import subprocess
from pathlib import Path

SCRIPT_PATH = Path(__file__).with_name("reference_signatures.mjs")


def call_reference_library(command, **arguments):
    """Run `sign` or `verify` of npm's standardwebhooks. A failed verification raises."""
    output = subprocess.check_output(
        ["node", SCRIPT_PATH, command], input=json.dumps(arguments), text=True
    )
    return json.loads(output)
