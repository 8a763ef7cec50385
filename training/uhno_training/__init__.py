"""Training and export of the streaming hesitation models."""
