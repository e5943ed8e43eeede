"""The one derivation of a printer's status."""

from platen.printers.models import PrinterStatus


def compute_printer_status(
    *, retired: bool, offline: bool, open_issue_count: int
) -> PrinterStatus:
    """A low level needs no case of its own, because it always has an open issue."""
    if retired:
        return PrinterStatus.RETIRED
    if offline:
        return PrinterStatus.OFFLINE
    return PrinterStatus.ATTENTION if open_issue_count else PrinterStatus.OK
