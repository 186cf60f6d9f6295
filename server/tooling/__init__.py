"""Code that the tests, the development server, training and the benchmarks share."""
