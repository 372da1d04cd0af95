"""The product's rules. Services raise `ApiError` and never read the HTTP request."""
