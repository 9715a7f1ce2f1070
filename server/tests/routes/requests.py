import json
import re
from io import BytesIO
from urllib.parse import urlencode
from uuid import uuid4

from sunporch.gateways.signatures import build_signature_headers
from tests.client import GATEWAY_SECRET

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")


def send_sample(client, sample, record_ids):
    def substitute_ids(text):
        return PLACEHOLDER_PATTERN.sub(lambda match: str(record_ids.get(match[1], match[0])), text)

    method, path = substitute_ids(sample.route).split(" ", 1)
    query = {name: substitute_ids(str(value)) for name, value in sample.query.items()}
    body = b"" if sample.body is None else substitute_ids(json.dumps(sample.body)).encode()
    return client.open(
        path,
        method=method,
        query_string=urlencode(query, errors="surrogatepass"),
        data={"file": (BytesIO(sample.file), "leads.csv")} if sample.file else body,
        headers=build_signature_headers(GATEWAY_SECRET, str(uuid4()), body),
    )
