import pytest

from troyline.news.score_tone import get_split, main


@pytest.fixture
def labels_path(tmp_path):
    return tmp_path / "labels.csv"


def test_accuracy_and_opposite_signs_are_reported(labels_path, capsys):
    labels_path.write_text("headline,tone\nGold up,1\nGold flat,0\nGold dips,1\nGold falls,0\n")

    main([str(labels_path)])

    assert capsys.readouterr().out == "4 headlines: 50.0% correct, 25.0% with the opposite sign\n"


def test_headlines_that_differ_in_figures_or_case_share_a_split():
    headlines = ["GOLD UP", *(f"Gold up {percent}%" for percent in range(20))]

    assert len({get_split(headline) for headline in headlines}) == 1


def test_splits_partition_the_file(labels_path, capsys):
    labels_path.write_text("headline,tone\n" + "".join(f"Gold {c},0\n" for c in "abcdefghij"))

    main([str(labels_path), "--split", "tuning"])
    main([str(labels_path), "--split", "held-out"])

    assert sum(int(line.split()[0]) for line in capsys.readouterr().out.splitlines()) == 10


@pytest.mark.parametrize(
    ("content", "message"),
    [
        ("title,label\n", "columns headline and tone"),
        ("headline,tone\nGold up,bullish\n", "line 2: tone 'bullish'"),
        ("headline,tone\n", "no headline"),
    ],
)
def test_invalid_file_names_the_cause(labels_path, content, message):
    labels_path.write_text(content)

    with pytest.raises(SystemExit, match=message):
        main([str(labels_path)])
