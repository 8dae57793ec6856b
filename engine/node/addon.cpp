// The Node-API binding: `new Channel(onMessage)` with `send(name, fields, bytes)` and `close()`.
#include <napi.h>

#include <algorithm>
#include <optional>

#include "../src/engine.h"

namespace {

using hamdigi::Message;

void deliver(Napi::Env env, Napi::Function on_message, const Message& message) {
  auto fields = Napi::Object::New(env);
  for (const auto& [name, value] : message.fields) fields.Set(name, value);
  auto bytes = Napi::ArrayBuffer::New(env, message.bytes.size());
  std::copy(message.bytes.begin(), message.bytes.end(), static_cast<std::uint8_t*>(bytes.Data()));
  on_message.Call({Napi::String::New(env, message.name), fields, bytes});
}

Message message_of(const Napi::CallbackInfo& call) {
  Message message{call[0].As<Napi::String>(), {}, {}};
  for (const auto& field : call[1].As<Napi::Object>()) {
    const Napi::Value value = field.second;
    if (value.IsNumber()) message.fields[field.first.As<Napi::String>()] = value.As<Napi::Number>();
  }
  const auto view = call[2].As<Napi::Uint8Array>();
  message.bytes.assign(view.Data(), view.Data() + view.ByteLength());
  return message;
}

class Channel : public Napi::ObjectWrap<Channel> {
 public:
  explicit Channel(const Napi::CallbackInfo& call)
      : ObjectWrap(call),
        queue_(Napi::ThreadSafeFunction::New(call.Env(), call[0].As<Napi::Function>(), "hamdigi", 0, 1)) {
    engine_.emplace([queue = queue_](Message message) {
      queue.NonBlockingCall([message = std::move(message)](Napi::Env env, Napi::Function on_message) {
        deliver(env, on_message, message);
      });
    });
  }

  void send(const Napi::CallbackInfo& call) {
    try {
      if (engine_) engine_->receive(message_of(call));
    } catch (const std::exception& error) {
      throw Napi::Error::New(call.Env(), error.what());
    }
  }

  void close(const Napi::CallbackInfo&) {
    if (!engine_) return;
    engine_.reset();
    queue_.Release();
  }

 private:
  Napi::ThreadSafeFunction queue_;
  std::optional<hamdigi::Engine> engine_;
};

Napi::Object init(Napi::Env env, Napi::Object exports) {
  const auto methods = {Channel::InstanceMethod<&Channel::send>("send"),
                        Channel::InstanceMethod<&Channel::close>("close")};
  exports.Set("Channel", Channel::DefineClass(env, "Channel", methods));
  return exports;
}

}  // namespace

NODE_API_MODULE(hamdigi, init)
