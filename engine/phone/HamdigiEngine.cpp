#include "HamdigiEngine.h"

#include <algorithm>

namespace facebook::react {
namespace {

using hamdigi::Message;

void deliver(jsi::Runtime& runtime, jsi::Function& on_message, const Message& message) {
  jsi::Object fields(runtime);
  for (const auto& [name, value] : message.fields) fields.setProperty(runtime, name.c_str(), value);
  // JavaScript allocates, since not every runtime can wrap native memory.
  const auto bytes = runtime.global()
                         .getPropertyAsFunction(runtime, "ArrayBuffer")
                         .callAsConstructor(runtime, static_cast<double>(message.bytes.size()))
                         .asObject(runtime)
                         .getArrayBuffer(runtime);
  if (!message.bytes.empty()) std::copy(message.bytes.begin(), message.bytes.end(), bytes.data(runtime));
  on_message.call(runtime, jsi::String::createFromUtf8(runtime, message.name), fields, bytes);
}

std::map<std::string, double> numbers_of(jsi::Runtime& runtime, const jsi::Object& fields) {
  std::map<std::string, double> numbers;
  const jsi::Array names = fields.getPropertyNames(runtime);
  for (std::size_t index = 0; index < names.size(runtime); ++index) {
    const jsi::String name = names.getValueAtIndex(runtime, index).asString(runtime);
    const jsi::Value value = fields.getProperty(runtime, name);
    if (value.isNumber()) numbers[name.utf8(runtime)] = value.getNumber();
  }
  return numbers;
}

}  // namespace

double HamdigiEngine::open(jsi::Runtime& runtime, jsi::Function on_message) {
  const AsyncCallback<> callback(runtime, std::move(on_message), jsInvoker_);
  engines_[++last_handle_] = std::make_unique<hamdigi::Engine>([callback](Message message) {
    callback.call(
        [message = std::move(message)](jsi::Runtime& js, jsi::Function& target) { deliver(js, target, message); });
  });
  return last_handle_;
}

void HamdigiEngine::send(jsi::Runtime& runtime, double handle, std::string name, jsi::Object fields,
                         jsi::ArrayBuffer bytes, double byte_offset, double byte_length) {
  const auto engine = engines_.find(handle);
  if (engine == engines_.end()) return;
  if (!(byte_offset >= 0 && byte_length >= 0 &&
        byte_offset + byte_length <= static_cast<double>(bytes.size(runtime)))) {
    throw jsi::JSError(runtime, name + ": the bytes lie outside their buffer");
  }
  Message message{std::move(name), numbers_of(runtime, fields), {}};
  if (byte_length > 0) {
    const std::uint8_t* first = bytes.data(runtime) + static_cast<std::size_t>(byte_offset);
    message.bytes.assign(first, first + static_cast<std::size_t>(byte_length));
  }
  try {
    engine->second->receive(message);
  } catch (const std::exception& error) {
    throw jsi::JSError(runtime, error.what());
  }
}

void HamdigiEngine::close(jsi::Runtime&, double handle) { engines_.erase(handle); }

}  // namespace facebook::react
