import io

from tests.factories.leads import generate_address


def build_import_row(**overrides):
    return {"rowNumber": 2, "address": generate_address()} | overrides


def post_import_batch(client, owner, rows):
    return client.post("/imports/batches", json={"ownerId": owner.id, "rows": rows})


def post_import_preview(client, content):
    return client.post("/imports/preview", data={"file": (io.BytesIO(content), "leads.csv")})
