"""Financial statements and the credit scorecard."""
