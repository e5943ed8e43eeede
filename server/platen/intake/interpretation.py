"""Pure interpretation of raw IPP and Printer MIB values as levels and conditions."""

import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass

from platen.intake.schemas import MAX_CODE_LENGTH, Measurement, Reading, Supply
from platen.issues import codes

LOW_LEVEL_PCT = 15
# Higher than LOW_LEVEL_PCT, so that a level that fluctuates around it is one issue.
RECOVERED_LEVEL_PCT = 20


@dataclass(frozen=True)
class Condition:
    """A fault that a reading shows. `summary` is displayed to users."""

    code: str
    summary: str
    is_depleted: bool = False


OFFLINE = Condition(codes.OFFLINE, "Printer offline")
PAPER_JAM = Condition(codes.PAPER_JAM, "Paper jam")
PAPER_LOW = Condition(codes.PAPER_LOW, "Paper low")
PAPER_EMPTY = Condition(codes.PAPER_LOW, "Paper empty", is_depleted=True)
TONER_LOW = Condition(codes.TONER_LOW, "Toner low")
TONER_EMPTY = Condition(codes.TONER_LOW, "Toner empty", is_depleted=True)

# Names without separators, and their PrtMarkerSuppliesTypeTC numbers (RFC 3805).
TONER_TYPE_NAMES = {"toner", "ink", "inkcartridge", "tonercartridge"}
TONER_TYPE_NUMBERS = {"3", "5", "6", "21"}

CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")
SEVERITY_SUFFIX = re.compile(r"-(report|warning|error)$")
CONDITIONS_AT_ANY_SEVERITY = {
    "toner-low": TONER_LOW,
    "toner-empty": TONER_EMPTY,
    "marker-supply-low": TONER_LOW,
    "marker-supply-empty": TONER_EMPTY,
    "low-toner": TONER_LOW,
    "no-toner": TONER_EMPTY,
    "offline": OFFLINE,
    "shutdown": OFFLINE,
}
CONDITIONS_AT_ERROR_SEVERITY = {
    "media-low": PAPER_LOW,
    "media-empty": PAPER_EMPTY,
    "media-needed": PAPER_EMPTY,
}


def compute_toner_pct(supplies: Sequence[Supply]) -> int | None:
    """Return the lowest known level among toner and ink supplies."""
    levels = [_compute_level_pct(supply) for supply in supplies if _is_toner(supply)]
    return min((level for level in levels if level is not None), default=None)


def compute_paper_pct(trays: Sequence[Measurement]) -> int | None:
    """Return the fullest tray's level, or None if it is low and another is unknown."""
    levels = [_compute_level_pct(tray) for tray in trays if tray.max_capacity != 1]
    highest = max((level for level in levels if level is not None), default=None)
    if highest is not None and highest < LOW_LEVEL_PCT and None in levels:
        return None
    return highest


def interpret_state_reasons(state_reasons: Sequence[str]) -> list[Condition]:
    """Return the conditions of the reasons that open an issue."""
    conditions = (_interpret_state_reason(reason) for reason in state_reasons)
    return [condition for condition in conditions if condition]


def list_conditions(reading: Reading) -> list[Condition]:
    """Return one condition per issue code; a depleted supply overrides a low one."""
    toner_pct = compute_toner_pct(reading.supplies or [])
    paper_pct = compute_paper_pct(reading.trays or [])
    conditions_by_code: dict[str, Condition] = {}
    for condition in (
        *interpret_state_reasons(reading.state_reasons or []),
        _interpret_level(toner_pct, low=TONER_LOW, empty=TONER_EMPTY),
        _interpret_level(paper_pct, low=PAPER_LOW, empty=PAPER_EMPTY),
    ):
        if condition is None:
            continue
        if condition.is_depleted or condition.code not in conditions_by_code:
            conditions_by_code[condition.code] = condition
    return list(conditions_by_code.values())


def is_condition_cleared(
    code: str,
    *,
    state_reason_codes: Collection[str],
    toner_pct: int | None,
    paper_pct: int | None,
) -> bool:
    """Return whether a printer's last known state shows that `code` has ended."""
    if code in state_reason_codes:
        return False
    levels_by_code = {codes.TONER_LOW: toner_pct, codes.PAPER_LOW: paper_pct}
    if code not in levels_by_code:
        return True
    level = levels_by_code[code]
    return level is not None and level >= RECOVERED_LEVEL_PCT


def _compute_level_pct(measurement: Measurement) -> int | None:
    level, capacity = measurement.level, measurement.max_capacity
    # Negative values are RFC 3805 status codes, such as -3 for "some remains".
    if level is None or capacity is None or capacity <= 0:
        return None
    return level * 100 // capacity if 0 <= level <= capacity else None


def _is_toner(supply: Supply) -> bool:
    if supply.type is None:
        return False
    type_name = re.sub(r"[^a-z]", "", supply.type.lower())
    return type_name in TONER_TYPE_NAMES or supply.type in TONER_TYPE_NUMBERS


def _interpret_level(
    level_pct: int | None, *, low: Condition, empty: Condition
) -> Condition | None:
    if level_pct is None or level_pct >= LOW_LEVEL_PCT:
        return None
    return empty if level_pct == 0 else low


def _interpret_state_reason(raw_reason: str) -> Condition | None:
    words = re.findall(r"[a-z0-9.]+", CAMEL_CASE_BOUNDARY.sub("-", raw_reason).lower())
    reason = "-".join(words)
    keyword = SEVERITY_SUFFIX.sub("", reason)[:MAX_CODE_LENGTH]
    if "jam" in words or "jammed" in words:
        return PAPER_JAM
    if keyword in CONDITIONS_AT_ANY_SEVERITY:
        return CONDITIONS_AT_ANY_SEVERITY[keyword]
    if not reason.endswith("-error"):
        return None
    other_error = Condition(keyword, f"Printer error: {keyword.replace('-', ' ')}")
    return CONDITIONS_AT_ERROR_SEVERITY.get(keyword, other_error)
