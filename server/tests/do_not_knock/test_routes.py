from uuid import uuid4

from sunporch.do_not_knock.models import DoNotKnockAddress
from tests.factories.leads import create_do_not_knock_address, generate_address
from tests.helpers import count_queries, count_records


def test_address_added_by_rep_is_listed_for_the_team(rep_client, manager_client):
    body = {"id": str(uuid4()), "address": "12 Oak St", "note": "No soliciting sign"}

    rep_client.post("/do-not-knock", json=body)

    [item] = manager_client.get("/do-not-knock").json["items"]
    assert item.items() >= body.items()


def test_adding_a_listed_door_returns_the_existing_record(manager, rep_client):
    record = create_do_not_knock_address(manager, address="12 Oak St, Mesa")

    response = rep_client.post("/do-not-knock", json={"id": uuid4(), "address": "12 oak street"})

    assert (response.json["id"], count_records(DoNotKnockAddress)) == (str(record.id), 1)


def test_pasted_list_reports_added_duplicate_and_rejected_addresses(manager, manager_client):
    create_do_not_knock_address(manager, address="12 Oak St")
    addresses = ["Address", "12 OAK STREET", "", "14 Oak St", "14 Oak St.", "16 Oak St"]

    response = manager_client.post("/do-not-knock/bulk", json={"addresses": addresses})

    assert response.json == {"addedCount": 2, "duplicateCount": 2, "rejectedAddresses": ["Address"]}
    assert count_records(DoNotKnockAddress) == 3


def test_pasted_remark_is_added_to_the_note(manager_client):
    body = {"addresses": ["1. 12 Oak St - dog"], "note": "City list"}

    manager_client.post("/do-not-knock/bulk", json=body)

    assert count_records(DoNotKnockAddress, address="12 Oak St", note="City list · dog") == 1


def test_pasted_list_query_count_does_not_grow_with_its_length(manager_client):
    def count_paste_queries(address_count):
        body = {"addresses": [generate_address() for _ in range(address_count)]}
        return count_queries(lambda: manager_client.post("/do-not-knock/bulk", json=body))

    assert count_paste_queries(50) == count_paste_queries(2)


def test_deleted_address_has_a_tombstone_for_every_member(manager, rep_client, manager_client):
    address_id = str(create_do_not_knock_address(manager).id)

    manager_client.delete(f"/do-not-knock/{address_id}")

    expected = [{"type": "do_not_knock_address", "id": address_id}]
    assert rep_client.get("/sync").json["tombstones"] == expected


def test_rep_cannot_remove_an_address(rep, rep_client):
    record = create_do_not_knock_address(rep)

    assert rep_client.delete(f"/do-not-knock/{record.id}").status_code == 403
