"""Headlines and publisher logos."""
