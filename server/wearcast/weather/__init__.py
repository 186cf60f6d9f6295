"""Current weather and forecasts."""
