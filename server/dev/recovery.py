"""The recovery command at a simulated time: `python -m dev.recovery 2027-01-10T05:00:00Z`."""

import sys
from datetime import datetime

from salpat.sync.recovery import run_recovery

if __name__ == "__main__":
    run_recovery(datetime.fromisoformat(sys.argv[1]))
