#pragma once

#include <HamdigiEngineSpecJSI.h>

#include <map>
#include <memory>

#include "../src/engine.h"

namespace facebook::react {

/// The React Native binding, for Android and iOS alike. It is C++20, as React Native is; the engine stays C++17.
class HamdigiEngine : public NativeHamdigiEngineCxxSpec<HamdigiEngine> {
 public:
  explicit HamdigiEngine(std::shared_ptr<CallInvoker> js) : NativeHamdigiEngineCxxSpec(std::move(js)) {}

  double open(jsi::Runtime& runtime, jsi::Function on_message);
  void send(jsi::Runtime& runtime, double handle, std::string name, jsi::Object fields, jsi::ArrayBuffer bytes,
            double byte_offset, double byte_length);
  void close(jsi::Runtime& runtime, double handle);

 private:
  std::map<double, std::unique_ptr<hamdigi::Engine>> engines_;
  double last_handle_ = 0;
};

}  // namespace facebook::react
