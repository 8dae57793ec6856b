#pragma once

#include <memory>

#include "message.h"

namespace hamdigi {

/// Everything behind the bindings: audio in; spectrum rows, decodes and the simulated band out.
/// Calls come from one thread. Nothing is posted once the destructor has returned.
class Engine {
 public:
  explicit Engine(Post post);
  ~Engine();

  /// Throws `std::invalid_argument`, naming the field, for a message that makes no sense.
  void receive(const Message& message);

 private:
  class Handlers;
  std::unique_ptr<Handlers> handlers_;
};

}  // namespace hamdigi
