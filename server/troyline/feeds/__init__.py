"""One module per upstream format: request, parse, validate. No database access."""
