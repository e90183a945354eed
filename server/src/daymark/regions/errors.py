class RegionImportError(Exception):
    """A source file cannot be imported. The message names the file and the cause."""
