"""Daily series storage, shared by prices, exchange rates and yields."""
