// Runs a script in JavaScriptCore with the engine's TurboModule, as React Native would, until the script calls
// finish().
#include <HamdigiEngine.h>
#include <JSCRuntime.h>

#include <condition_variable>
#include <deque>
#include <fstream>
#include <iostream>
#include <mutex>
#include <sstream>

using namespace facebook;

class QueueInvoker : public react::CallInvoker {
 public:
  void invokeAsync(react::CallFunc&& call) noexcept override {
    const std::lock_guard lock(mutex_);
    calls_.push_back(std::move(call));
    added_.notify_one();
  }
  void invokeSync(react::CallFunc&&) override { throw std::logic_error("the engine never calls synchronously"); }

  react::CallFunc wait() {
    std::unique_lock lock(mutex_);
    added_.wait(lock, [this] { return !calls_.empty(); });
    auto call = std::move(calls_.front());
    calls_.pop_front();
    return call;
  }

 private:
  std::mutex mutex_;
  std::condition_variable added_;
  std::deque<react::CallFunc> calls_;
};

int main(int, char** arguments) {
  std::stringstream script;
  script << std::ifstream(arguments[1]).rdbuf();
  const auto runtime = jsc::makeJSCRuntime();
  const auto invoker = std::make_shared<QueueInvoker>();
  bool finished = false;

  const auto finish = [&](jsi::Runtime& js, const jsi::Value&, const jsi::Value* values, std::size_t) {
    std::cout << values[0].asString(js).utf8(js);
    finished = true;
    return jsi::Value::undefined();
  };
  const auto name = jsi::PropNameID::forAscii(*runtime, "finish");
  runtime->global().setProperty(*runtime, name, jsi::Function::createFromHostFunction(*runtime, name, 1, finish));
  const auto module = std::make_shared<react::HamdigiEngine>(invoker);
  runtime->global().setProperty(*runtime, "turboModule", jsi::Object::createFromHostObject(*runtime, module));

  runtime->evaluateJavaScript(std::make_shared<jsi::StringBuffer>(script.str()), arguments[1]);
  while (!finished) invoker->wait()(*runtime);
  react::LongLivedObjectCollection::get(*runtime).clear();
}
