import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from sunporch.addresses.abbreviations import DIRECTIONALS, STREET_SUFFIXES
from sunporch.addresses.parser import MAX_KEY_LENGTH, ParsedAddress, parse_address

house_numbers = st.integers(1, 99_999)
street_names = st.sampled_from(
    ["Larkspur", "Palo Verde", "5th", "St Andrews", "Lake View", "Court"]
)
suffixes = st.sampled_from(sorted(STREET_SUFFIXES))
localities = st.sampled_from(["", ", Mesa", ", Mesa, AZ", ", Mesa, Arizona 85201-1234", " 85201"])
streets = st.builds("{} {}".format, street_names, st.sampled_from(["Dr", "Ct", "Street", "Way"]))


def compare_addresses(first, second):
    return parse_address(first).matches_address(parse_address(second))


@pytest.mark.parametrize(
    "address",
    [
        "92 W Alder St Apt 4, Queen Creek, AZ 85142",
        "92 west alder street #4 queen creek arizona 85142-0001",
        "Unit 4, 92 W. Alder St., Queen Creek AZ 85142, USA",
        "92 W Alder St\nApt. #4\nQueen Creek, AZ, 85142",
    ],
)
def test_parse_address_extracts_key_city_and_zip_code(address):
    assert parse_address(address) == ParsedAddress("92 w alder st #4", "queen crk", "85142")


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("1426 Larkspur Dr", "  1426  LARKSPUR DRIVE. "),
        ("12 N Main St", "12 North Main Street"),
        ("12 Main St N.W.", "12 Main Street Northwest"),
        ("12 NE Main St", "12 North East Main St"),
        ("12 Main St NE", "12 Main St, NE, Washington, DC"),
        ("12 Oak Ave Apt 4", "12 Oak Ave Unit 4"),
        ("12 Oak Ave Apt 4", "12 Oak Ave#4"),
        ("12 Oak Ave Ste. #4", "12 Oak Ave, Suite 4"),
        ("12 Oak Ave Apt 4-B", "12 Oak Ave #4b"),
        ("12 Oak Ave Apt 4 B", "12 Oak Ave Apt4B"),
        ("12 Oak Ave Bldg 2 Apt 4", "12 Oak Ave #4, Building 2"),
        ("12 Oak Ave 2nd Floor", "12 Oak Ave Fl 2, Miami FL 33101"),
        ("12 Oak Ave Basement", "12 Oak Ave, Bsmt, Mesa"),
        ("12-A Oak Ave", "12A Oak Ave"),
        ("12½ Oak Ave", "12 1/2 Oak Ave"),
        ("12, Oak Ave", "12 Oak Ave"),
        ("12 O’Neil Cañon Rd", "12 ONeil Canon Road"),
        ("12 Fifth Ave", "12 5th Avenue"),
        ("12 Mount Vernon Ct", "12 Mt. Vernon Court"),
        ("12 N Saint Andrews Ct", "12 North St Andrews Court"),
        ("12 Oak Ct", "12 Oak Court, Hartford, CT"),
        ("12 Oak St Hartford CT", "12 Oak St, Hartford"),
        ("12 Oak Ave St Louis MO", "12 Oak Ave, Saint Louis, Missouri"),
        ("12 Oak St Salt Lake City UT", "12 Oak St, Salt Lake City"),
        ("12 Oak St Federal Way WA", "12 Oak St, Federal Way"),
        ("12 N Citrus Cove Mesa AZ 85213", "12 North Citrus Cv, Mesa"),
        ("12 Eagle Ridge Run Santee South Carolina", "12 Eagle Ridge Run, Santee"),
        ("12 Oak St upstairs", "12 Oak St, Upper, Mesa"),
        ("12 E Via Linda", "12 East Via Linda, Scottsdale"),
        ("12 Oak St, Mesa 85201", "12 Oak St, Gilbert 85201-4410"),
        ("12 Oak St, Mesa", "12 Oak St 85234"),
        ("12345 Oak St", "12345 Oak St 85234"),
    ],
)
def test_addresses_of_one_door_match(first, second):
    assert compare_addresses(first, second)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("12 Oak St", "12 Oak Ave"),
        ("12 Oak St", "12 Oak"),
        ("12 N Oak St", "12 S Oak St"),
        ("12 N Oak St", "12 Oak St"),
        ("12 Oak St NE", "12 Oak St"),
        ("12 Oak St NE 20002", "12 Oak St NW 20002"),
        ("12 East St", "12 E St"),
        ("12 Park Ave", "12 Parks Ave"),
        ("12 Oak St Apt 4", "12 Oak St Apt 5"),
        ("12 Oak St Apt 4", "12 Oak St"),
        ("12 Oak St Apt 10234", "12 Oak St"),
        ("12 Oak St, 4", "12 Oak St"),
        ("12 Oak St Rear", "12 Oak St"),
        ("12 Oak St upstairs", "12 Oak St"),
        ("12 Oak St Duplex A 85201", "12 Oak St Duplex B 85201"),
        ("12 Oak St, Condo 2", "12 Oak St"),
        ("12 Eagle Ridge Run Mesa AZ 85201", "12 Eagle Ridge Pass Mesa AZ 85201"),
        ("12 N Point Loma AZ 85201", "12 N Point Reyes AZ 85201"),
        ("12 Oak Ridge Run NE 20002", "12 Oak Ridge Pass NE 20002"),
        ("12 Oak St Bldg 1 Apt 4", "12 Oak St Bldg 2 Apt 4"),
        ("12 1/2 Oak St", "12 Oak St"),
        ("12-34 Oak St", "1234 Oak St"),
        ("12 County Road 7", "12 County Road 8"),
        ("12 W Avenue J 93534", "12 W Avenue K 93534"),
        ("12 E Via Linda 85258", "12 E Via Dona 85258"),
        ("12 E Washington", "12 E Virginia"),
        ("12 Oak St, Mesa", "12 Oak St, Gilbert"),
        ("12 Oak St, New York", "12 Oak St, Albany, New York"),
        ("12 Oak St Mesa AZ", "12 Oak St Gilbert AZ 85234"),
        ("12 Oak St, Mesa 85201", "12 Oak St, Mesa 85202"),
    ],
)
def test_addresses_of_different_doors_do_not_match(first, second):
    assert not compare_addresses(first, second)


@pytest.mark.parametrize("address", ["", "?!", "12", "Larkspur Dr", "5th Ave, Mesa 85201", "Apt 4"])
def test_address_without_house_number_and_street_matches_nothing(address):
    assert not compare_addresses(address, address)


@seed(28)
@given(st.text(max_size=500) | st.text("12 ,#-/.aptNSEﷺ½\n", max_size=500))
def test_parse_address_returns_bounded_key_for_any_text(text):
    assert len(parse_address(text).key or "") <= MAX_KEY_LENGTH


@seed(28)
@given(house_numbers, st.sampled_from(sorted(DIRECTIONALS)), street_names, suffixes)
def test_abbreviating_words_preserves_match(number, directional, name, suffix):
    spelled = f"{number} {directional} {name} {suffix}, Mesa"
    abbreviated = f"{number} {DIRECTIONALS[directional]}. {name} {STREET_SUFFIXES[suffix]}., Mesa"

    assert compare_addresses(spelled, abbreviated.upper())


@seed(28)
@given(house_numbers, streets, localities, localities)
def test_compatible_localities_preserve_match(number, street, first_locality, second_locality):
    door = f"{number} {street}"

    assert compare_addresses(door + first_locality, door + second_locality.replace(",", ""))


@seed(28)
@given(st.lists(house_numbers, min_size=2, max_size=2, unique=True), streets, localities)
def test_different_house_numbers_never_match(numbers, street, locality):
    assert not compare_addresses(*(f"{number} {street}{locality}" for number in numbers))


@seed(28)
@given(st.lists(house_numbers, min_size=2, max_size=2, unique=True), streets, localities)
def test_different_units_never_match(units, street, locality):
    assert not compare_addresses(*(f"12 {street} Apt {unit}{locality}" for unit in units))
