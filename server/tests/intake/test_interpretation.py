"""Interpretation of raw supply levels, tray levels and state reasons."""

import pytest

from platen.intake.interpretation import (
    compute_paper_pct,
    compute_toner_pct,
    list_conditions,
)
from platen.intake.schemas import Measurement, Reading, Supply


@pytest.mark.parametrize(
    ("supplies", "expected_pct"),
    [
        ([("toner", 300, 6000)], 5),
        ([("toner", 899, 6000)], 14),
        ([("toner", 0, 100)], 0),
        ([("toner", 80, 100), ("ink", 30, 100)], 30),
        ([("toner", 80, 100), ("toner", -2, 100)], 80),
        ([("toner", 80, 100), ("waste-toner", 0, 100)], 80),
        ([("toner", 80, 100), ("opc", 2, 100)], 80),
        ([(None, 2, 100)], None),
        ([("toner", -3, 100)], None),
        ([("toner", -61, 100)], None),
        ([("toner", 101, 100)], None),
        ([("toner", 0, 0)], None),
        ([("toner", -3, -2)], None),
        ([("toner", None, 100)], None),
        ([], None),
    ],
)
def test_toner_is_the_lowest_known_toner_or_ink_level(supplies, expected_pct):
    parsed_supplies = [
        Supply(type=supply_type, level=level, max_capacity=capacity)
        for supply_type, level, capacity in supplies
    ]

    assert compute_toner_pct(parsed_supplies) == expected_pct


@pytest.mark.parametrize(
    "supply_type",
    ["ink-cartridge", "inkCartridge", "tonerCartridge", " TONER ", "toner(3)", 21],
)
def test_supply_type_is_recognized_in_any_spelling(supply_type):
    supply = Supply(type=supply_type, level=40, max_capacity=100)

    assert compute_toner_pct([supply]) == 40


@pytest.mark.parametrize(
    ("trays", "expected_pct"),
    [
        ([(0, 100), (400, 500)], 80),
        ([(50, 500), (0, 100)], 10),
        ([(50, 500), (1, 1)], 10),
        ([(50, 500), (-2, 1)], 10),
        ([(0, 100), (-3, 250)], None),
        ([(75, 500), (-3, 250)], 15),
        ([(0, 1)], None),
        ([], None),
    ],
)
def test_paper_is_the_level_of_the_fullest_known_tray(trays, expected_pct):
    parsed_trays = [
        Measurement(level=level, max_capacity=capacity) for level, capacity in trays
    ]

    assert compute_paper_pct(parsed_trays) == expected_pct


@pytest.mark.parametrize(
    ("state_reasons", "expected_codes"),
    [
        (["none"], []),
        (["media-jam"], ["paper_jam"]),
        (["stapler-jam-warning", "media-jam-error"], ["paper_jam"]),
        ([" MEDIA-JAM-ERROR "], ["paper_jam"]),
        (["jammed"], ["paper_jam"]),
        (["toner-low-report"], ["toner_low"]),
        (["marker-supply-empty-warning"], ["toner_low"]),
        (["lowToner"], ["toner_low"]),
        (["offline-report"], ["offline"]),
        (["shutdown"], ["offline"]),
        (["media-empty", "media-low-warning", "media-needed-report"], []),
        (["media-empty-error"], ["paper_low"]),
        (["media-low-error"], ["paper_low"]),
        (["media-needed-error"], ["paper_low"]),
        (["door-open-warning"], []),
        (["door-open-error"], ["door-open"]),
        (["tray2-missing-error"], ["tray2-missing"]),
        (["x" * 200 + "-error"], ["x" * 64]),
        (["", "-error"], []),
        ("media-jam, toner-low", ["paper_jam", "toner_low"]),
    ],
)
def test_state_reasons_map_to_issue_codes(state_reasons, expected_codes):
    conditions = list_conditions(Reading(serial="AB-12", state_reasons=state_reasons))

    assert [condition.code for condition in conditions] == expected_codes


@pytest.mark.parametrize(
    ("level", "expected_summaries"),
    [(15, []), (14, ["Paper low"]), (0, ["Paper empty"])],
)
def test_level_below_15_percent_is_a_condition(level, expected_summaries):
    reading = Reading(serial="AB-12", trays=[{"level": level, "maxCapacity": 100}])

    summaries = [condition.summary for condition in list_conditions(reading)]

    assert summaries == expected_summaries


@pytest.mark.parametrize(
    "state_reasons", [["toner-low", "toner-empty"], ["toner-empty", "toner-low"]]
)
def test_empty_supply_overrides_low_supply(state_reasons):
    [condition] = list_conditions(Reading(serial="AB-12", state_reasons=state_reasons))

    assert condition.summary == "Toner empty"
