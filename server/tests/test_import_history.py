import pytest

from tests.support import read_series, store_series
from troyline.history.history_file import MAX_FILE_BYTES
from troyline.import_history import main

CLEAN_FILE = "date,close\n2024-01-12,2049.5\n2024-01-15,2055\n"
CLEAN_SERIES = {"2024-01-12": 2049.5, "2024-01-15": 2055}


@pytest.fixture
def import_file(engine, database_url, tmp_path, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    def import_content(content, *options):
        path = tmp_path / "history.csv"
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        main([*(options or ["--symbol", "XAU"]), str(path)])

    return import_content


def test_import_is_idempotent(engine, import_file):
    import_file(CLEAN_FILE)
    import_file(CLEAN_FILE)

    assert read_series(engine, "XAU") == CLEAN_SERIES


def test_import_replaces_every_row_in_its_span_and_no_other(engine, import_file):
    store_series(engine, "XAU", {f"2024-01-{day}": 1 for day in range(11, 17)})

    import_file(CLEAN_FILE)

    assert read_series(engine, "XAU") == {"2024-01-11": 1, **CLEAN_SERIES, "2024-01-16": 1}


def test_feeds_leave_the_imported_span_alone(engine, import_file):
    import_file(CLEAN_FILE)

    store_series(engine, "XAU", {"2024-01-12": 1, "2024-01-13": 1})

    assert read_series(engine, "XAU") == CLEAN_SERIES


@pytest.mark.parametrize(
    "content",
    [
        "\ufeffDate , Close\r\n2024-01-12 , 2049.5\r\n\r\n2024-01-15 , 2055\r\n,\r\n",
        "Gold prices\n\nopen,close,date\n1,2055,2024-01-15\n1,2049.5,2024-01-12\n",
        "date;close\n12.01.2024;2.049,50\n15.01.2024;2.055,00\n",
        'date,close\n1/12/2024,"$2,049.50"\n1/15/2024,"$2,055.00"\n',
        "date\tclose\n12/01/2024\t2049.5\n15/01/2024\t2055\n",
        "date,close\n2024-01-12 00:00:00,2049.5\n2024-01-15T00:00:00Z,2055\n",
        CLEAN_FILE + "2024-01-15,2055\n",
    ],
)
def test_spreadsheet_variants_give_the_clean_result(engine, import_file, content):
    import_file(content)

    assert read_series(engine, "XAU") == CLEAN_SERIES


@pytest.mark.parametrize(
    ("bad_row", "message"),
    [
        ("2024-01-16,abc", "'abc' is not a number"),
        ("2024-01-16,NaN", "'NaN' is not a number"),
        ("2024-01-16,1e999", "'1e999' is not a number"),
        ("2024-01-16,", "'' is not a number"),
        ("2024-01-16,0", "XAU value 0 is not positive"),
        ("2024-01-16,-5", "XAU value -5 is not positive"),
        ("2024-01-16,2,055.10", "the row has more cells than the header"),
        ("2024-02-30,2000", "'2024-02-30' is not a date"),
        ("2999-01-01,2000", "date 2999-01-01 is after"),
        ("1899-12-30,2000", "date 1899-12-30 is before"),
        ("2024-01-15,2000", "2024-01-15 repeats with another XAU value"),
        ('2024-01-16,"2000', "invalid CSV"),
    ],
)
def test_bad_row_is_located_and_nothing_is_imported(engine, import_file, bad_row, message):
    with pytest.raises(SystemExit, match=f"history.csv:4: {message}"):
        import_file(f"{CLEAN_FILE}{bad_row}\n")

    assert read_series(engine, "XAU") == {}


@pytest.mark.usefixtures("clock")
def test_close_of_the_running_session_is_refused(import_file):
    with pytest.raises(SystemExit, match=r"history.csv:3: date 2027-01-13 is after 2027-01-12"):
        import_file("date,close\n2027-01-12,2000\n2027-01-13,2010\n")


@pytest.mark.parametrize("row", ["01/02/2024,2000", '2024-01-02,"2,055"'])
def test_ambiguous_format_is_refused(import_file, row):
    with pytest.raises(SystemExit, match=r"history.csv:2: .* is ambiguous"):
        import_file(f"date,close\n{row}\n")


@pytest.mark.parametrize(
    ("content", "message"),
    [
        ("", "no header row"),
        ("date,close\n", "no rows follow"),
        ("date,open\n2024-01-12,1\n", "no close column"),
        ("date,close,close\n2024-01-12,1,2\n", "more than one column"),
        (CLEAN_FILE.encode("utf-16"), "not UTF-8"),
        (b"0" * (MAX_FILE_BYTES + 1), "exceeds 20 MB"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_unusable_file_names_the_cause(import_file, content, message):
    with pytest.raises(SystemExit, match=message):
        import_file(content)


def test_missing_file_names_the_cause():
    with pytest.raises(SystemExit, match=r"missing\.csv: No such file"):
        main(["--symbol", "XAU", "missing.csv"])


def test_unknown_symbol_is_refused(import_file, capsys):
    with pytest.raises(SystemExit):
        import_file(CLEAN_FILE, "--symbol", "GOLD")

    assert "--symbol: invalid choice" in capsys.readouterr().err


def test_yield_file_allows_gaps_and_negative_values(engine, import_file):
    import_file("observation_date,T10YIE\n2024-01-12,-0.1\n2024-01-15,\n", "--symbol", "T10YIE")

    assert read_series(engine, "T10YIE") == {"2024-01-12": -0.1}


def test_fx_file_replaces_each_currencys_own_span(engine, import_file):
    store_series(engine, "INR", {"2008-12-31": 48})

    import_file("date,EUR,INR\n2008-12-31,0.71,\n2009-01-02,0.72,49\n", "--fx")

    assert read_series(engine, "EUR") == {"2008-12-31": 0.71, "2009-01-02": 0.72}
    assert read_series(engine, "INR") == {"2008-12-31": 48, "2009-01-02": 49}


def test_fx_file_with_another_base_currency_is_refused(import_file):
    with pytest.raises(SystemExit, match="rates must be per 1 USD"):
        import_file("Date,USD,JPY\n2024-01-12,1.09,159\n", "--fx")
