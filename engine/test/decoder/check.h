#pragma once

#include <cmath>
#include <cstdio>
#include <cstdlib>

namespace hamdigi::test {

bool add_test(const char* name, void (*body)());

}  // namespace hamdigi::test

#define TEST(name)                                                         \
  static void name();                                                      \
  [[maybe_unused]] static const bool name##_added = add_test(#name, name); \
  static void name()

#define CHECK(condition) \
  ((condition) ? void() : (std::fprintf(stderr, "%s:%d: %s\n", __FILE__, __LINE__, #condition), std::exit(1)))

#define CHECK_NEAR(value, expected, tolerance)                                                                \
  do {                                                                                                        \
    const double got = (value), wanted = (expected);                                                          \
    if (!(std::abs(got - wanted) <= (tolerance))) std::fprintf(stderr, "got %g, expected %g\n", got, wanted); \
    CHECK(std::abs(got - wanted) <= (tolerance));                                                             \
  } while (false)
