"""Issue codes that the server assigns and attaches rules to."""

OFFLINE = "offline"
PAPER_JAM = "paper_jam"
PAPER_LOW = "paper_low"
TONER_LOW = "toner_low"
