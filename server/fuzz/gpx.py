"""Mutation fuzzer for GPX import: `python -m fuzz.gpx [--seconds N] [SAMPLE.gpx...]`.

Every input must give finite JSON or a GpxError, within the time and memory limits.
"""

import json
import random
import re
import resource
import signal
import sys
import time
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Annotated

import typer

from daymark.gpx.reader import GpxError, read_gpx
from daymark.gpx.service import build_gpx_import

INPUT_TIMEOUT_SECONDS = 5
MEMORY_LIMIT_BYTES = 1024**3
MAX_REPEATED_BYTES = 2_000_000

BUILT_IN_SAMPLE = """<?xml version="1.0" encoding="UTF-8"?>
<gpx xmlns="http://www.topografix.com/GPX/1/1" xmlns:x="urn:x">
<wpt lat="42.5" lon="1.5"><name>Café</name><desc><![CDATA[<b>Open</b>]]></desc></wpt>
<rte><rtept lat="42.5" lon="1.5"><x:rpt lat="42.6" lon="1.5"/></rtept></rte>
<trk><name>Ridge</name>
<trkseg><trkpt lat="42.5" lon="1.5"><ele>1000</ele></trkpt></trkseg>
<trkseg><trkpt lat="42.501" lon="1.5"/><trkpt lat="42.51" lon="1.5"><ele>1100</ele></trkpt></trkseg>
</trk></gpx>""".encode()

TOKENS = [
    *b"NaN inf 1e999 -0 0 90 -90 180 -180 1e-320 1,5 -32768 &e; &#0; &#xD800; <!-- ]]>".split(),
    *b"UTF-16 UTF-7 Shift_JIS IBM037 x:gpx y:gpx a:b:c : { } <trkseg/> <ele/> <?target?>".split(),
    b'<!DOCTYPE gpx [<!ENTITY e "1">]>',
    b'<!DOCTYPE gpx [<!ENTITY e "&e;">]>',
    b"\xff\xfe",
    b"",
]


def mutate_sample(sample: bytes, generator: random.Random) -> bytes:
    parts = re.split(rb"([\w.-]+|\n)", sample)
    for _ in range(generator.randint(1, 3)):
        index = generator.randrange(len(parts))
        parts[index] = generator.choice(
            [generator.choice(TOKENS), generator.choice(parts), generator.randbytes(1)]
        )
    lines = b"".join(parts).splitlines(keepends=True)
    index = generator.randrange(len(lines))
    repeat_counts = [1, 0, 2, MAX_REPEATED_BYTES // len(lines[index])]
    lines[index] *= generator.choices(repeat_counts, weights=[400, 50, 50, 1])[0]
    return b"".join(lines)


def check_input(data: bytes) -> bool:
    """Return whether `data` was accepted. Any exception is a finding."""
    signal.alarm(INPUT_TIMEOUT_SECONDS)
    try:
        json.dumps(build_gpx_import(read_gpx(data)).model_dump(), allow_nan=False)
    except GpxError:
        return False
    finally:
        signal.alarm(0)
    return True


def raise_timeout(*_arguments: object) -> None:
    raise TimeoutError(f"The input took more than {INPUT_TIMEOUT_SECONDS} s")


def fuzz_reader(
    sample_paths: Annotated[list[Path] | None, typer.Argument(exists=True)] = None,
    seconds: int = 30,
    seed: int = 0,
) -> None:
    if sys.platform == "linux":  # macOS does not enforce this limit.
        resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))
    signal.signal(signal.SIGALRM, raise_timeout)
    samples = [BUILT_IN_SAMPLE, *(path.read_bytes() for path in sample_paths or [])]
    generator = random.Random(seed)
    deadline = time.monotonic() + seconds
    input_count = accepted_count = 0
    while time.monotonic() < deadline:
        data = mutate_sample(generator.choice(samples), generator)
        input_count += 1
        try:
            accepted_count += check_input(data)
        except Exception as error:
            with NamedTemporaryFile(suffix=".gpx", delete=False) as file:
                file.write(data)
            raise SystemExit(f"Input {input_count} ({file.name}) raised {error!r}") from error
    print(f"{input_count:,} inputs, {accepted_count:,} accepted, no finding")


if __name__ == "__main__":
    typer.run(fuzz_reader)
