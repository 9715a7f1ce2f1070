from tests.factories.imports import post_import_preview


def test_preview_returns_table_and_column_mapping(manager_client):
    response = post_import_preview(manager_client, b"Leads\nName;Street Address\nAna;12 Oak St\n")

    assert response.json == {
        "columns": ["Name", "Street Address"],
        "rows": [["Ana", "12 Oak St"]],
        "rowNumbers": [3],
        "columnMapping": {"name": 0, "address": 1},
    }


def test_preview_returns_422_with_cause_for_file_that_is_not_a_table(manager_client):
    response = post_import_preview(manager_client, b"%PDF-1.7\n")

    assert response.status_code == 422
    assert "isn’t a table" in response.json["fields"]["file"]


def test_preview_returns_413_for_file_over_10_megabytes(manager_client):
    response = post_import_preview(manager_client, b"a" * (10 * 1024 * 1024 + 1))

    assert response.status_code == 413


def test_preview_returns_403_for_rep(rep_client):
    assert post_import_preview(rep_client, b"Address\n12 Oak St\n").status_code == 403
