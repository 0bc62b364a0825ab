"""Development entry points and sample feeds. The release does not use this package."""
