#include <map>
#include <string>

#include "check.h"

namespace hamdigi::test {

static std::map<std::string, void (*)()>& tests() {
  static std::map<std::string, void (*)()> all;
  return all;
}

bool add_test(const char* name, void (*body)()) { return tests().emplace(name, body).second; }

}  // namespace hamdigi::test

/// Lists the tests, or runs the one that is named. It is linked from a library, which hides what is not marked.
__attribute__((visibility("default"))) int main(int count, char** arguments) {
  using hamdigi::test::tests;
  if (count > 1) {
    tests().at(arguments[1])();
    return 0;
  }
  for (const auto& test : tests()) std::puts(test.first.c_str());
  return 0;
}
