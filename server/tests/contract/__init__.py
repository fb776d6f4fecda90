"""Checks every operation in openapi.yaml, so a new route is covered without a new test."""
